import { getDeliveryStatus, isEnteredInError } from '../../domain/readings';
import { t } from '../../i18n';
import { Chip } from '../chip';

const CHIP_PROPS = {
  notSent: { icon: 'cloud-alert-outline', label: t('navigation.notSent'), tone: 'error' },
  seen: { icon: 'check-all', label: t('monitoring.delivery.seen'), tone: 'success' },
  sent: { icon: 'check', label: t('monitoring.delivery.sent') },
  waiting: { icon: 'clock-outline', label: t('common.waitingToSend') },
};

export function DeliveryChip({ reading }) {
  const status = getDeliveryStatus(reading);

  if (status !== 'notSent' && reading.isErrorMarkPending) {
    return <Chip {...CHIP_PROPS.waiting} />;
  }
  return status !== 'notSent' && isEnteredInError(reading) ? null : <Chip {...CHIP_PROPS[status]} />;
}
