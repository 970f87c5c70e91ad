import { StyleSheet } from 'react-native';

import { Button, Card, CardList, Detail, ListRow, QueryState, Row, Screen, Stack, Text } from '../../components';
import { UserAccessActions } from '../../components/patients/user-access-actions';
import { UserStatusChip } from '../../components/patients/user-status-chip';
import { PatientTeamsCard } from '../../components/team/patient-teams-card';
import { formatFullDate } from '../../domain/dates';
import { formatIdentifier, getAccessStatus } from '../../domain/people';
import { useNow } from '../../hooks/use-now';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useGetPatientQuery } from '../../store/api/patient-api';

function DetailsCard({ onEdit, patient }) {
  const values = {
    displayName: patient.displayName,
    dob: formatFullDate(patient.dob),
    patientIdentifier: formatIdentifier(patient.patientIdentifier),
    email: patient.email,
    phone: patient.phone ?? t('patients.fields.notGiven'),
  };

  return (
    <Card gap="md">
      <Row wrap gap="sm" justify="space-between">
        <Text headingLevel={2} variant="heading">
          {t('patients.details')}
        </Text>
        <Button isCompact icon="pencil-outline" label={t('patients.editDetails')} variant="tonal" onPress={onEdit} />
      </Row>
      {Object.entries(values).map(([field, value]) => (
        <Detail key={field} label={t(`patients.fields.${field}`)} value={value} />
      ))}
    </Card>
  );
}

function AccessCard({ patient }) {
  const status = getAccessStatus(patient, useNow());

  return (
    <Card gap="md">
      <Row wrap gap="sm" justify="space-between">
        <Text headingLevel={2} variant="heading">
          {t('patients.access.title')}
        </Text>
        <UserStatusChip user={patient} />
      </Row>
      <Text color="textSecondary">
        {t(`patients.access.${status}`, { date: formatFullDate(patient.invitationExpiresAt) })}
      </Text>
      <Row wrap gap="sm">
        <UserAccessActions user={patient} />
      </Row>
    </Card>
  );
}

export function PatientAccountScreen({ navigation, route }) {
  const { patientId } = route.params;
  const { isAdmin } = useUser();
  const query = useGetPatientQuery(patientId);
  const openScreen = (name) => navigation.navigate(name, { patientId });

  const renderContent = (patient) => (
    <Row wrap align="flex-start" gap="lg">
      <Stack gap="lg" style={styles.column}>
        <DetailsCard patient={patient} onEdit={() => openScreen(ROUTES.editPatient)} />
      </Stack>
      <Stack gap="lg" style={styles.column}>
        <AccessCard patient={patient} />
        <PatientTeamsCard patient={patient} />
        <CardList>
          <ListRow
            icon="tray-arrow-down"
            subtitle={t('patients.exportReadingsHint')}
            title={t('patients.exportReadings')}
            onPress={() => openScreen(ROUTES.exportReadings)}
          />
          {isAdmin ? (
            <ListRow
              icon="eye-outline"
              subtitle={t('patients.accessLogHint')}
              title={t('patients.accessLog')}
              onPress={() => openScreen(ROUTES.accessLog)}
            />
          ) : null}
        </CardList>
      </Stack>
    </Row>
  );

  return (
    <Screen patientId={patientId} title={t('patients.detailsAndAccess')}>
      <QueryState query={query}>{renderContent}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { flexBasis: 360, flexGrow: 1, flexShrink: 1 } });
