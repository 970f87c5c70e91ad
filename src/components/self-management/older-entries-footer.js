import { Button, Notice } from '..';
import { isConnectionError } from '../../errors/request-error';
import { t } from '../../i18n';

/** `older` is the result of `useOlderEntries`. */
export function OlderEntriesFooter({ older: { error, isFetching, loadMore } }) {
  return error && !isFetching ? (
    <Notice message={t(`selfManagement.older.${isConnectionError(error) ? 'offline' : 'failed'}`)} tone="neutral">
      <Button isCompact label={t('common.retry')} variant="link" onPress={loadMore} />
    </Notice>
  ) : (
    <Button isLoading={isFetching} label={t('selfManagement.older.show')} variant="text" onPress={loadMore} />
  );
}
