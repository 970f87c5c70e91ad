import { useSelector } from 'react-redux';

import { t } from '../../i18n';
import { selectPendingReadingItems } from '../../store/monitoring-slice';
import { Notice } from '../notice';

/** A waiting reading completes its task, so Home says that it has not arrived. One that is sent at once is left out. */
export function WaitingReadingsNotice() {
  const count = useSelector(selectPendingReadingItems).filter(({ request }) => request.body.enteredOffline).length;

  return count > 0 ? (
    <Notice
      icon="clock-outline"
      message={t('home.waitingMessage', { count })}
      title={t('home.waitingTitle', { count })}
      tone="primary"
    />
  ) : null;
}
