import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Card, QueryState, Row, Text } from '..';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { openTab, ROUTES } from '../../navigation/routes';
import { useListPatientTeamsQuery } from '../../store/api/team-api';
import { ChangeTeamDialog } from './change-team-dialog';

export function PatientTeamsCard({ patient }) {
  const navigation = useNavigation();
  const { isAdmin } = useUser();
  const query = useListPatientTeamsQuery(patient.id);
  const [mode, setMode] = useState(null);
  const closeDialog = () => setMode(null);

  return (
    <Card gap="md">
      <Text headingLevel={2} variant="heading">
        {t('team.patientTeams.title')}
      </Text>
      <QueryState query={query}>{({ items }) => items.map(({ id, name }) => <Text key={id}>{name}</Text>)}</QueryState>
      {isAdmin ? (
        <Row wrap gap="sm">
          <Button
            isCompact
            icon="plus"
            label={t('team.patientTeams.add.action')}
            variant="tonal"
            onPress={() => setMode('add')}
          />
          <Button
            isCompact
            icon="swap-horizontal"
            label={t('team.patientTeams.transfer.action')}
            variant="tonal"
            onPress={() => setMode('transfer')}
          />
        </Row>
      ) : null}
      {mode ? (
        <ChangeTeamDialog
          mode={mode}
          patient={patient}
          onChanged={mode === 'transfer' ? () => openTab(navigation, ROUTES.patients) : closeDialog}
          onClose={closeDialog}
        />
      ) : null}
    </Card>
  );
}
