import { useSelector } from 'react-redux';

import { t } from '../i18n';
import { selectIsOffline } from '../store/connection-slice';
import { useFeedback } from './use-feedback';
import { useRuntime } from './use-runtime';

/** Returns `saveEntry(item, message)`, which queues the item and confirms it, saying so when it cannot be sent yet. */
export function useSaveEntry() {
  const { queue } = useRuntime();
  const { showToast } = useFeedback();
  const isOffline = useSelector(selectIsOffline);

  return async (item, message) => {
    await queue.enqueue(item);
    showToast(isOffline ? t('selfManagement.savedOffline') : message);
  };
}
