import { useState } from 'react';

import {
  Button,
  Card,
  EmptyState,
  Notice,
  QueryState,
  Screen,
  SectionHeading,
  Text,
  VirtualList,
} from '../../components';
import { DEFAULT_DAY_COUNT, PeriodSelector } from '../../components/charts/period-selector';
import { MeasureLoader } from '../../components/monitoring/measure-loader';
import { OlderReadingsFooter } from '../../components/monitoring/older-readings-footer';
import { ReadingChart } from '../../components/monitoring/reading-chart';
import { ReadingRow } from '../../components/monitoring/reading-row';
import { toCalendarDate } from '../../domain/dates';
import { getMeasureIcon } from '../../domain/readings';
import { useMeasureHistory } from '../../hooks/use-measures';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';

function ChartCard({ cache, measure: { assignment, validReadings } }) {
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);

  return (
    <Card gap="sm">
      <QueryState hasData={cache.isLoaded} query={cache.query}>
        <PeriodSelector dayCount={dayCount} onChange={setDayCount} />
        <ReadingChart assignment={assignment} dayCount={dayCount} readings={validReadings} />
      </QueryState>
    </Card>
  );
}

function MeasureDetail({ measure, navigation }) {
  const { assignment } = measure;
  const today = toCalendarDate(useNow());
  const { cache, olderQuery, readings, requestNextPage } = useMeasureHistory(assignment);
  const frequency = t(`monitoring.frequencies.${assignment.frequency}`);
  const hasOlderHistory = olderQuery.hasNextPage || Date.parse(assignment.createdAt) < Date.parse(cache.from);

  const header = (
    <>
      {assignment.active ? null : <Notice message={t('monitoring.stoppedMessage')} tone="neutral" />}
      <ChartCard cache={cache} measure={measure} />
      <SectionHeading
        title={t('navigation.readings')}
        trailing={assignment.active ? <Text variant="detail">{frequency}</Text> : null}
      />
    </>
  );
  const addButton = (
    <Button
      icon="plus"
      label={t('monitoring.addReading')}
      onPress={() => navigation.navigate(ROUTES.addReading, { assignmentId: assignment.id })}
    />
  );

  return (
    <Screen footer={assignment.active ? addButton : null} isScrollable={false} title={assignment.label}>
      <VirtualList
        empty={
          <EmptyState icon={getMeasureIcon(assignment.type)} message={frequency} title={t('monitoring.noReadings')} />
        }
        footer={hasOlderHistory ? <OlderReadingsFooter query={olderQuery} /> : null}
        header={readings.length > 0 ? header : null}
        items={readings}
        renderItem={(reading) => <ReadingRow assignment={assignment} reading={reading} today={today} />}
        onEndReached={requestNextPage}
      />
    </Screen>
  );
}

export function MeasureDetailScreen({ navigation, route }) {
  return (
    <MeasureLoader assignmentId={route.params.assignmentId}>
      {(measure) => <MeasureDetail measure={measure} navigation={navigation} />}
    </MeasureLoader>
  );
}
