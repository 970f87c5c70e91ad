import { StyleSheet } from 'react-native';

import { EmptyState, QueryState, Screen, SectionHeading, Text } from '../../components';
import { MeasureCard } from '../../components/monitoring/measure-card';
import { NotSentNotice } from '../../components/sync/not-sent-notice';
import { useMeasures } from '../../hooks/use-measures';
import { useNow } from '../../hooks/use-now';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../theme';

function MonitoringHours() {
  const { teams } = useUser();
  const hoursSentences = teams
    .filter(({ monitoringHours }) => monitoringHours)
    .map(({ monitoringHours, name }) =>
      t(teams.length > 1 ? 'monitoring.namedTeamHours' : 'monitoring.teamHours', {
        hours: monitoringHours.replace(/\.$/, ''),
        name,
      }),
    );

  return (
    <Text style={styles.hours} variant="detail">
      {[...hoursSentences, t('monitoring.unwellAdvice')].join(' ')}
    </Text>
  );
}

export function MonitoringScreen({ navigation }) {
  const now = useNow();
  const { isLoaded, measures, query } = useMeasures();
  const activeMeasures = measures.filter(({ assignment }) => assignment.active);
  const stoppedMeasures = measures.filter(({ assignment, lastReading }) => !assignment.active && lastReading);

  const renderCard = (measure) => (
    <MeasureCard
      key={measure.assignment.id}
      measure={measure}
      now={now}
      onPress={() => navigation.navigate(ROUTES.measureDetail, { assignmentId: measure.assignment.id })}
    />
  );

  return (
    <Screen isTab title={t('navigation.monitoring')}>
      <NotSentNotice />
      <QueryState hasData={isLoaded} query={query}>
        {activeMeasures.map(renderCard)}
        {activeMeasures.length + stoppedMeasures.length === 0 ? (
          <EmptyState icon="heart-pulse" message={t('monitoring.noMeasures')} title={t('monitoring.noReadings')} />
        ) : null}
        {stoppedMeasures.length > 0 ? <SectionHeading title={t('monitoring.stoppedMeasures')} /> : null}
        {stoppedMeasures.map(renderCard)}
        <MonitoringHours />
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ hours: { padding: spacing.xs } });
