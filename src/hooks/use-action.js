import { useRef, useState } from 'react';

import { describeError, isRetryable } from '../errors/request-error';
import { t } from '../i18n';
import { useFeedback } from './use-feedback';

/** Returns `[runAction, isRunning]`. A second call while it runs does nothing; a failure opens a dialog with Retry. */
export function useAction(action) {
  const { confirm } = useFeedback();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...parameters) {
    let failure;

    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      failure = error;
    }
    isRunningRef.current = false;
    setIsRunning(false);

    if (failure && failure.kind !== 'discarded') {
      const { message, title = t('common.errors.actionTitle') } = describeError(failure);
      const canRetry = isRetryable(failure);
      const labels = canRetry
        ? { cancelLabel: t('common.close'), confirmLabel: t('common.retry') }
        : { cancelLabel: null };

      if ((await confirm({ message, title, ...labels })) && canRetry) {
        await runAction(...parameters);
      }
    }
  }

  return [runAction, isRunning];
}
