import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { formatTime } from '../domain/dates';
import { t } from '../i18n';
import { selectConnection } from '../store/connection-slice';
import { Chip } from './chip';

function describeStatus({ isOffline, lastLiveAt, realtimeStatus }) {
  if (!isOffline && realtimeStatus === 'live') {
    return { icon: 'access-point', label: t('common.live'), tone: 'success' };
  }
  if (!isOffline && realtimeStatus === 'connecting') {
    return { icon: 'access-point', label: t('common.connecting'), tone: 'neutral' };
  }
  return {
    icon: 'access-point-off',
    label: lastLiveAt ? t('common.notLiveSince', { time: formatTime(lastLiveAt) }) : t('common.notLive'),
    tone: 'error',
  };
}

export function LiveStatus() {
  return (
    <View aria-live="polite" role="status">
      <Chip {...describeStatus(useSelector(selectConnection))} />
    </View>
  );
}
