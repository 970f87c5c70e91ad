import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, CardList, Chip, ListRow, SectionHeading, Stack } from '..';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useListPatientsInfiniteQuery } from '../../store/api/patient-api';
import { TeamDetailsDialog } from './team-details-dialog';

function Step({ icon, isDone = false, name, onStart }) {
  const trailing = isDone ? (
    <Chip icon="check" label={t('common.done')} tone="success" />
  ) : (
    <Button isCompact label={t(`team.gettingStarted.${name}.action`)} variant="tonal" onPress={onStart} />
  );

  return (
    <ListRow
      icon={icon}
      subtitle={t(`team.gettingStarted.${name}.message`)}
      title={t(`team.gettingStarted.${name}.title`)}
      trailing={trailing}
    />
  );
}

/** A new team's first steps. Shows `children` once it has a patient and, for an admin, a phone number. */
export function GettingStarted({ children }) {
  const navigation = useNavigation();
  const { isAdmin, teams } = useUser();
  const { currentData } = useListPatientsInfiniteQuery({});
  const [editedTeam, setEditedTeam] = useState(null);
  const hasNoPatients = currentData?.pages[0].items.length === 0;
  const teamWithoutPhone = isAdmin ? teams.find((team) => !team.phone) : undefined;
  const steps = (
    <Stack gap="md">
      <SectionHeading title={t('team.gettingStarted.title')} />
      <CardList>
        {isAdmin ? (
          <Step
            icon="phone-outline"
            isDone={!teamWithoutPhone}
            name="details"
            onStart={() => setEditedTeam(teamWithoutPhone)}
          />
        ) : null}
        <Step
          icon="account-plus-outline"
          isDone={currentData ? !hasNoPatients : null}
          name="patient"
          onStart={() => navigation.navigate(ROUTES.invitePatient)}
        />
        {isAdmin ? (
          <Step
            icon="account-group-outline"
            name="colleagues"
            onStart={() => navigation.navigate(ROUTES.inviteClinician)}
          />
        ) : null}
      </CardList>
    </Stack>
  );

  return (
    <>
      {hasNoPatients || teamWithoutPhone ? steps : children}
      {editedTeam ? <TeamDetailsDialog team={editedTeam} onClose={() => setEditedTeam(null)} /> : null}
    </>
  );
}
