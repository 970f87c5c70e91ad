import { QueryState, Screen } from '..';
import { useUser } from '../../hooks/use-user';
import { useGetPatientQuery } from '../../store/api/patient-api';
import { EmptyLibrary } from './library-list';

/** The screen that stands in for an assign form while the library is loading or empty. */
export function LibraryGate({ CreateButton, icon, patientId, query, textKey, title }) {
  const { teamIds } = useUser();
  const { currentData: patient } = useGetPatientQuery(patientId);
  const sharedTeamId = teamIds.find((teamId) => patient?.teamIds.includes(teamId));

  return (
    <Screen patientId={patientId} title={title}>
      <QueryState query={query}>
        <EmptyLibrary icon={icon} textKey={textKey}>
          {sharedTeamId ? <CreateButton teamId={sharedTeamId} /> : null}
        </EmptyLibrary>
      </QueryState>
    </Screen>
  );
}
