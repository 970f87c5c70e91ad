import { useSelector } from 'react-redux';

import { getShortName } from '../../domain/people';
import { describeError, isRetryable } from '../../errors/request-error';
import { useObservableState } from '../../hooks/use-observable-state';
import { t } from '../../i18n';
import { selectIsOffline } from '../../store/connection-slice';
import { Button } from '../button';
import { CareTeamContact } from '../care-team-contact';
import { Notice } from '../notice';
import { Screen } from '../screen';
import { PermissionHint } from './permission-hint';
import { SelfPreview } from './self-preview';
import { StatusCard } from './status-card';

function Refusal({ error, onRetry }) {
  const { message, title = t('call.waitingRoom.refusedTitle') } = describeError(error);

  return (
    <>
      <Notice isAlert message={message} title={title} tone="error">
        {isRetryable(error) ? <Button label={t('common.retry')} variant="link" onPress={onRetry} /> : null}
      </Notice>
      <CareTeamContact />
    </>
  );
}

function describeWait(room, isOffline) {
  if (!room) {
    return { icon: 'account-clock-outline', title: t('call.waitingRoom.checkingIn'), tone: 'neutral' };
  }
  if (isOffline) {
    return {
      icon: 'cloud-off-outline',
      message: t('call.waitingRoom.offlineMessage'),
      title: t('call.waitingRoom.offlineTitle'),
      tone: 'warning',
    };
  }
  return {
    icon: 'account-clock-outline',
    message: t(room.delayMin > 0 ? 'call.waitingRoom.late' : 'call.waitingRoom.onTime', {
      count: room.delayMin,
      name: getShortName(room.clinicianName),
    }),
    title: t('call.waitingRoom.checkedIn'),
  };
}

export function WaitingRoom({ call }) {
  const { error, room } = useObservableState(call);
  const isOffline = useSelector(selectIsOffline);

  return (
    <Screen
      bodyProps={{ canRefresh: false }}
      footer={<Button label={t('call.waitingRoom.leave')} variant="secondary" onPress={call.leave} />}
      title={t('call.waitingRoom.title')}
    >
      {error ? <Refusal error={error} onRetry={call.retry} /> : null}
      <SelfPreview media={call.media} />
      {error ? null : <StatusCard {...describeWait(room, isOffline)} />}
      <PermissionHint media={call.media} />
    </Screen>
  );
}
