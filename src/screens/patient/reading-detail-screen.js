import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  Button,
  Card,
  CareTeamContact,
  EmptyState,
  Notice,
  QueryState,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components';
import { DeliverySteps } from '../../components/monitoring/delivery-steps';
import { ErrorMarkDialog } from '../../components/monitoring/error-mark-dialog';
import { FlagChip } from '../../components/monitoring/flag-chip';
import { MeasureLoader } from '../../components/monitoring/measure-loader';
import { ReadingValue } from '../../components/monitoring/reading-value';
import { formatDayAndTime } from '../../domain/dates';
import { isEnteredInError, isFlagged, isValidReading } from '../../domain/readings';
import { useMeasureHistory } from '../../hooks/use-measures';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { flagSeen, selectUnseenFlagIds } from '../../store/monitoring-slice';

function ReadingCard({ assignment, now, reading }) {
  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Stack style={styles.value}>
          <ReadingValue assignment={assignment} reading={reading} />
          <Text variant="detail">{formatDayAndTime(reading.takenAt, now)}</Text>
        </Stack>
        <FlagChip flag={reading.flag} />
      </Row>
    </Card>
  );
}

function ErrorMarkNotice({ reading: { enteredInErrorReason, isErrorMarkPending } }) {
  return (
    <Notice icon="cancel" message={enteredInErrorReason} title={t('monitoring.inError.status')} tone="neutral">
      {isErrorMarkPending ? <Text variant="detail">{t('monitoring.inError.pending')}</Text> : null}
    </Notice>
  );
}

function ReadingContent({ assignment, navigation, reading }) {
  const now = useNow();
  const [isMarking, setIsMarking] = useState(false);
  const failure = reading.queueItem?.failure;
  const needsNotice = isFlagged(reading) && !isEnteredInError(reading);

  return (
    <>
      <ReadingCard assignment={assignment} now={now} reading={reading} />
      {needsNotice ? <Notice isAlert message={t('monitoring.outOfRangeNotice')} tone="warning" /> : null}
      {isEnteredInError(reading) ? <ErrorMarkNotice reading={reading} /> : null}
      {failure ? (
        <Notice isAlert message={failure.message} tone="error">
          <Button label={t('sync.review')} variant="link" onPress={() => navigation.replace(ROUTES.notSent)} />
        </Notice>
      ) : null}
      <DeliverySteps now={now} reading={reading} />
      {needsNotice ? <CareTeamContact /> : null}
      {reading.note ? (
        <Card>
          <Text variant="label">{t('monitoring.note')}</Text>
          <Text selectable>{reading.note}</Text>
        </Card>
      ) : null}
      {isValidReading(reading) ? (
        <Button label={t('monitoring.inError.open')} variant="text" onPress={() => setIsMarking(true)} />
      ) : null}
      {isMarking ? (
        <ErrorMarkDialog assignment={assignment} reading={reading} onClose={() => setIsMarking(false)} />
      ) : null}
    </>
  );
}

function ReadingDetail({ measure, navigation, params: { isNew, readingId } }) {
  const { assignment } = measure;
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isCached = measure.readings.some(({ id }) => id === readingId);
  const { olderQuery, readings } = useMeasureHistory(assignment, { skipsOlder: isCached });
  const isFlagUnseen = useSelector(selectUnseenFlagIds).includes(readingId);
  const reading = readings.find(({ id }) => id === readingId);
  const savedTitle = reading?.queueItem?.failure ? t('monitoring.notSentTitle') : t('monitoring.savedTitle');
  const isOlderLoaded = olderQuery.isSuccess && !olderQuery.isFetching;

  useEffect(() => {
    if (isFlagUnseen && isFocused) {
      dispatch(flagSeen(readingId));
    }
  }, [dispatch, isFlagUnseen, isFocused, readingId]);

  return (
    <Screen
      footer={isNew ? <Button label={t('common.done')} onPress={navigation.goBack} /> : null}
      title={isNew ? savedTitle : assignment.label}
    >
      {reading ? (
        <ReadingContent assignment={assignment} navigation={navigation} reading={reading} />
      ) : (
        <QueryState hasData={isOlderLoaded} query={olderQuery}>
          <EmptyState icon="history" title={t('monitoring.readingUnavailable')} tone="neutral" />
        </QueryState>
      )}
    </Screen>
  );
}

/** With `isNew` it is the confirmation that follows Add reading. */
export function ReadingDetailScreen({ navigation, route: { params } }) {
  return (
    <MeasureLoader assignmentId={params.assignmentId}>
      {(measure) => <ReadingDetail measure={measure} navigation={navigation} params={params} />}
    </MeasureLoader>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1 } });
