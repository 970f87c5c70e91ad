import { isOwnVisit, listWaitingVisits } from '../domain/video-visits';
import { useClinic } from './use-clinic';
import { useUser } from './use-user';

export function useWaitingPatientCount() {
  const { id: userId } = useUser();
  const visits = useClinic().currentData?.visits ?? [];

  return listWaitingVisits(visits).filter((visit) => isOwnVisit(visit, userId)).length;
}
