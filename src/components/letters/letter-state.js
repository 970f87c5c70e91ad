import { EmptyState, LoadingState, QueryState } from '..';
import { t } from '../../i18n';

/** What a screen shows in place of a letter that `useLetter` does not have. */
export function LetterState({ result: { isCopyLoaded, isRemoved, query } }) {
  if (isRemoved) {
    return (
      <EmptyState
        icon="email-remove-outline"
        message={t('letters.removedMessage')}
        title={t('letters.removedTitle')}
        tone="neutral"
      />
    );
  }
  return isCopyLoaded ? <QueryState hasData={false} query={query} /> : <LoadingState />;
}
