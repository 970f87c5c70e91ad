import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, PatientName, QueryState, Row, Stack, Text } from '..';
import { getPeriodStart, MAX_CHART_DAY_COUNT } from '../../domain/chart-geometry';
import { listThresholds } from '../../domain/readings';
import { useAction } from '../../hooks/use-action';
import { useFeedback } from '../../hooks/use-feedback';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useListReadingsInRangeQuery } from '../../store/api/monitoring-api';
import { useUpdateMeasureAssignmentMutation } from '../../store/api/readings-review-api';
import { spacing } from '../../theme';
import { DEFAULT_DAY_COUNT, PeriodSelector } from '../charts/period-selector';
import { ReadingChart } from '../monitoring/reading-chart';

const CHART_HEIGHT = 220;

function MeasureActions({ assignment, patient }) {
  const navigation = useNavigation();
  const { confirm, showToast } = useFeedback();
  const [updateAssignment] = useUpdateMeasureAssignmentMutation();
  const { active, id: assignmentId, label: measure } = assignment;
  const getText = (key) => t(`readingsReview.${active ? 'deactivate' : 'reactivate'}.${key}`, { measure });

  const [toggleActive, isToggling] = useAction(async () => {
    const isConfirmed = await confirm({
      confirmLabel: getText('action'),
      content: <PatientName patient={patient} />,
      isDestructive: active,
      message: getText('message'),
      title: getText('title'),
    });

    if (isConfirmed) {
      await updateAssignment({ assignmentId, changes: { active: !active }, patientId: patient.id }).unwrap();
      showToast(getText('done'));
    }
  });

  return (
    <Row wrap gap="xl" style={styles.actions}>
      <Button
        isCompact
        icon="tune-variant"
        label={t('readingsReview.editAlertRange')}
        variant="link"
        onPress={() => navigation.navigate(ROUTES.measureForm, { assignmentId, patientId: patient.id })}
      />
      <Button
        isCompact
        icon={active ? 'pause' : 'play-outline'}
        isLoading={isToggling}
        label={getText('action')}
        variant="link"
        onPress={toggleActive}
      />
    </Row>
  );
}

function describeSettings(assignment) {
  const schedule = assignment.active ? `monitoring.frequencies.${assignment.frequency}` : 'readingsReview.deactivated';
  const hasAlert = listThresholds(assignment, assignment.type).length > 0;

  return hasAlert ? t(schedule) : `${t(schedule)} · ${t('readingsReview.noAlerts')}`;
}

/** The selected measure's settings and chart. */
export function MeasureSummary({ assignment, patient }) {
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  // One request serves every period, so switching between them does not wait.
  const from = new Date(getPeriodStart(useNow(), MAX_CHART_DAY_COUNT)).toISOString();
  const query = useListReadingsInRangeQuery({ assignmentId: assignment.id, from, patientId: patient.id });

  return (
    <Card gap="sm">
      <Row wrap gap="sm" justify="space-between">
        <Stack style={styles.title}>
          <Text headingLevel={2} variant="strong">
            {assignment.label}
          </Text>
          <Text variant="detail">{describeSettings(assignment)}</Text>
        </Stack>
        <PeriodSelector fitsContent dayCount={dayCount} onChange={setDayCount} />
      </Row>
      <Stack style={styles.chart}>
        <QueryState query={query}>
          {({ items }) => (
            <ReadingChart assignment={assignment} dayCount={dayCount} height={CHART_HEIGHT} readings={items} />
          )}
        </QueryState>
      </Stack>
      {patient.status === 'revoked' ? null : <MeasureActions assignment={assignment} patient={patient} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginBottom: -spacing.md, marginTop: -spacing.sm },
  chart: { minHeight: CHART_HEIGHT },
  title: { flexBasis: 180, flexGrow: 1, flexShrink: 1 },
});
