import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  EmptyState,
  IconButton,
  Notice,
  PatientIdentity,
  QueryState,
  Row,
  Screen,
  Stack,
  TabStrip,
} from '../../components';
import { appointmentsTab } from '../../components/appointments/appointments-tab';
import { lettersTab } from '../../components/letters/letters-tab';
import { questionnairesTab } from '../../components/questionnaires/questionnaires-tab';
import { readingsTab } from '../../components/readings-review/readings-tab';
import { recoveryTab } from '../../components/recovery/recovery-tab';
import { selfManagementTab } from '../../components/self-management/self-management-tab';
import { getAccessStatus } from '../../domain/people';
import { useLayout } from '../../hooks/use-layout';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useGetPatientQuery } from '../../store/api/patient-api';
import { spacing } from '../../theme';

// A tab has `Content`, which fills the body and scrolls itself, and `Action` for the header. Both receive `patient`.
const TABS = [
  { label: t('navigation.readings'), value: 'readings', ...readingsTab },
  { label: t('navigation.recovery'), value: 'recovery', ...recoveryTab },
  { label: t('navigation.questionnaires'), value: 'questionnaires', ...questionnairesTab },
  { label: t('navigation.appointments'), value: 'appointments', ...appointmentsTab },
  { label: t('navigation.letters'), value: 'letters', ...lettersTab },
  { label: t('navigation.selfManagement'), value: 'self-management', ...selfManagementTab },
];

export function PatientDetailScreen({ navigation, route: { params } }) {
  const { gutter } = useLayout();
  const { getNow } = useRuntime();
  const query = useGetPatientQuery(params.patientId);
  const patient = query.error?.kind === 'refusal' ? undefined : query.currentData;
  const tab = TABS.find(({ value }) => value === params.tab) ?? TABS[0];

  if (!patient) {
    return (
      <Screen title={t('patients.patient')}>
        {query.error?.code === 'not_found' ? (
          <EmptyState
            icon="account-question-outline"
            message={t('patients.notFoundMessage')}
            title={t('patients.notFoundTitle')}
            tone="neutral"
          />
        ) : (
          <QueryState hasData={false} query={query} />
        )}
      </Screen>
    );
  }

  const actions = (
    <Row gap="sm">
      <IconButton
        icon="account-cog-outline"
        label={t('patients.detailsAndAccess')}
        onPress={() => navigation.navigate(ROUTES.patientAccount, { patientId: patient.id })}
      />
      {patient.status === 'revoked' ? null : <tab.Action patient={patient} />}
    </Row>
  );

  return (
    <Screen
      actions={actions}
      isScrollable={false}
      leading={<Avatar name={patient.displayName} size={56} textVariant="heading" />}
      subtitle={<PatientIdentity patient={patient} />}
      title={patient.displayName}
    >
      <Stack gap="md" style={[styles.tabs, { marginHorizontal: gutter }]}>
        <TabStrip
          label={t('patients.recordSections')}
          options={TABS}
          value={tab.value}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
        {patient.status === 'active' ? null : (
          <Notice message={t(`patients.statusNotices.${getAccessStatus(patient, getNow())}`)} tone="neutral" />
        )}
      </Stack>
      <View style={styles.content}>
        <tab.Content patient={patient} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  tabs: { marginBottom: spacing.lg },
});
