import { StyleSheet } from 'react-native';

import { formatDayAndTime } from '../../domain/dates';
import { getShortName } from '../../domain/people';
import { getDeliveryStatus } from '../../domain/readings';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { CardList } from '../card';
import { Icon } from '../icon';
import { Row, Stack } from '../layout';
import { Text } from '../text';

function Step({ color = 'success', detail, icon = 'check-circle', isUpcoming = false, title }) {
  return (
    <Row accessible align="flex-start" gap="md" style={styles.step}>
      <Icon color={color} name={icon} />
      <Stack fill>
        <Text color={isUpcoming ? 'textSecondary' : 'text'} variant={isUpcoming ? 'body' : 'strong'}>
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </Stack>
    </Row>
  );
}

const SENT_STEP = { detail: t('monitoring.delivery.received'), title: t('monitoring.delivery.sent') };
const SENDING_STEPS = {
  notSent: {
    color: 'error',
    detail: t('monitoring.delivery.notDelivered'),
    icon: 'alert-circle',
    title: t('navigation.notSent'),
  },
  seen: SENT_STEP,
  sent: SENT_STEP,
  waiting: {
    color: 'textSecondary',
    detail: t('monitoring.delivery.notReceived'),
    icon: 'clock-outline',
    title: t('common.waitingToSend'),
  },
};

function describeReview({ reviewedAt, reviewedByName }, now) {
  return [reviewedByName && getShortName(reviewedByName), formatDayAndTime(reviewedAt, now)]
    .filter(Boolean)
    .join(' · ');
}

/** How far a reading has got: saved, sent, seen. */
export function DeliverySteps({ now, reading }) {
  const status = getDeliveryStatus(reading);

  return (
    <Stack aria-live="polite">
      <CardList>
        <Step title={t('monitoring.delivery.saved')} />
        <Step {...SENDING_STEPS[status]} />
        {status === 'seen' ? (
          <Step detail={describeReview(reading, now)} title={t('monitoring.delivery.seen')} />
        ) : (
          <Step isUpcoming color="textSecondary" icon="circle-outline" title={t('monitoring.delivery.notSeen')} />
        )}
      </CardList>
    </Stack>
  );
}

const styles = StyleSheet.create({ step: { paddingVertical: spacing.md } });
