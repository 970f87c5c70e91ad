import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { formatRelativeDay } from '../../domain/dates';
import { formatReadingWithUnit } from '../../domain/readings';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useListMeasureAssignmentsQuery } from '../../store/api/monitoring-api';
import { spacing } from '../../theme';
import { Button } from '../button';
import { Card } from '../card';
import { Row, Stack } from '../layout';
import { FlagChip } from '../monitoring/flag-chip';
import { QueryState } from '../states';
import { Text } from '../text';

function ReadingGrid({ assignments }) {
  const now = useNow();
  const recordedAssignments = assignments.filter(({ active, recentReadings }) => active && recentReadings.length > 0);

  if (recordedAssignments.length === 0) {
    return <Text variant="detail">{t('call.clinic.noReadings')}</Text>;
  }
  return (
    <Row wrap align="flex-start" style={styles.grid}>
      {recordedAssignments.map((assignment) => {
        const [reading] = assignment.recentReadings;

        return (
          <Stack key={assignment.id} style={styles.reading}>
            <Row wrap gap="sm">
              <Text variant="heading">{formatReadingWithUnit(reading, assignment)}</Text>
              <FlagChip flag={reading.flag} />
            </Row>
            <Text variant="detail">{`${assignment.label} · ${formatRelativeDay(reading.takenAt, now)}`}</Text>
          </Stack>
        );
      })}
    </Row>
  );
}

export function LatestReadings({ patientId }) {
  const navigation = useNavigation();
  const query = useListMeasureAssignmentsQuery(patientId);

  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between">
        <Text headingLevel={3} variant="strong">
          {t('call.clinic.latestReadings')}
        </Text>
        <Button
          label={t('call.clinic.openRecord')}
          variant="link"
          onPress={() => navigation.navigate(ROUTES.patientDetail, { patientId })}
        />
      </Row>
      <QueryState query={query}>{({ items }) => <ReadingGrid assignments={items} />}</QueryState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  grid: { columnGap: spacing.xl, rowGap: spacing.md },
  reading: { maxWidth: '100%' },
});
