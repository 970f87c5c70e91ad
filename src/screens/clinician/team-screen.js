import { Button, PagedList, Screen, SectionHeading } from '../../components';
import { ClinicianRow } from '../../components/team/clinician-row';
import { TeamDetailsCard } from '../../components/team/team-details-card';
import { TeamSelector, useTeam } from '../../components/team/team-selector';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useListTeamCliniciansInfiniteQuery } from '../../store/api/team-api';

export function TeamScreen({ navigation, route }) {
  const team = useTeam(route.params?.teamId);
  const query = useListTeamCliniciansInfiniteQuery(team.id);
  const inviteButton = (
    <Button
      isCompact
      icon="plus"
      label={t('team.clinicians.invite')}
      onPress={() => navigation.navigate(ROUTES.inviteClinician, { teamId: team.id })}
    />
  );
  const header = (
    <>
      <TeamSelector teamId={team.id} onChange={(teamId) => navigation.setParams({ teamId })} />
      <TeamDetailsCard team={team} />
      <SectionHeading title={t('team.clinicians.title')} />
    </>
  );

  return (
    <Screen isTab actions={inviteButton} isScrollable={false} title={t('navigation.team')}>
      <PagedList header={header} query={query} renderItem={(clinician) => <ClinicianRow clinician={clinician} />} />
    </Screen>
  );
}
