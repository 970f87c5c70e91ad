import { isConnectionError } from '../../errors/request-error';
import { t } from '../../i18n';
import { Button } from '../button';
import { Notice } from '../notice';
import { LoadingState } from '../states';

/** The state of the pages that follow the cached readings. */
export function OlderReadingsFooter({ query }) {
  if (!query.isError) {
    return query.hasNextPage || query.isLoading ? <LoadingState /> : null;
  }
  return (
    <Notice
      message={t(isConnectionError(query.error) ? 'monitoring.olderOffline' : 'monitoring.olderFailed')}
      tone="neutral"
    >
      <Button
        label={t('common.retry')}
        variant="link"
        onPress={query.hasNextPage ? query.fetchNextPage : query.refetch}
      />
    </Notice>
  );
}
