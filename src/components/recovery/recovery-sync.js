import { useUser } from '../../hooks/use-user';
import { useGetActiveRecoveryPlanQuery } from '../../store/api/recovery-api';

/** Keeps the patient's cached plan current. */
export function RecoverySync() {
  useGetActiveRecoveryPlanQuery(useUser().id);
  return null;
}
