import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { describeError, isConnectionError } from '../errors/request-error';
import { t } from '../i18n';
import { selectIsOffline } from '../store/connection-slice';
import { colors, sizes, spacing } from '../theme';
import { IconCircle } from './avatar';
import { Button } from './button';
import { Stack } from './layout';
import { Notice } from './notice';
import { Text } from './text';

/** `children` holds its action. */
export function EmptyState({ children, icon, message, title, tone }) {
  return (
    <Stack align="center" gap="lg" style={styles.container}>
      <IconCircle icon={icon} size={96} tone={tone} />
      <Stack gap="sm" style={styles.text}>
        <Text align="center" variant="heading">
          {title}
        </Text>
        {message ? (
          <Text align="center" variant="detail">
            {message}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

export function LoadingState() {
  return (
    <Stack style={styles.container}>
      <ActivityIndicator accessible accessibilityLabel={t('common.loading')} color={colors.primary} size="large" />
    </Stack>
  );
}

export function ErrorState({ error, onRetry }) {
  if (error.code === 'not_found') {
    return (
      <EmptyState
        icon="file-question-outline"
        message={t('common.errors.notFoundMessage')}
        title={t('common.errors.notFoundTitle')}
        tone="neutral"
      />
    );
  }

  const { message, title = t('common.errors.loadTitle') } = describeError(error);
  const icon = isConnectionError(error) ? 'cloud-off-outline' : 'alert-circle-outline';

  return (
    <EmptyState icon={icon} message={message} title={title} tone="neutral">
      <Button icon="refresh" label={t('common.retry')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

/** While the app is offline, the banner and the live status already report a connection error. */
export function RefreshErrorNotice({ query }) {
  const isOffline = useSelector(selectIsOffline);

  return query?.isError && !(isOffline && isConnectionError(query.error)) ? (
    <Notice message={t('common.errors.refreshFailed')} tone="neutral">
      <Button isCompact label={t('common.retry')} variant="link" onPress={query.refetch} />
    </Notice>
  ) : null;
}

/**
 * Shows the loading or error state of an RTK Query result until there is data, then `children`, which may be a
 * function of `query.currentData`. A patient screen passes `hasData` from its persisted slice.
 */
export function QueryState({ children, query, hasData = query.currentData !== undefined }) {
  // Cached data is not shown once the server has refused access to it.
  const isRefused = query.isError && query.error.kind === 'refusal';

  if (!hasData || isRefused) {
    return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />;
  }
  return (
    <>
      <RefreshErrorNotice query={query} />
      {typeof children === 'function' ? children(query.currentData) : children}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  text: { maxWidth: sizes.narrowWidth, width: '100%' },
});
