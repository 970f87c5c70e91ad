import { StyleSheet } from 'react-native';

import { Button, EmptyState, Logo, Stack } from '../../components';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { colors } from '../../theme';

/** Continues the native splash while the stored login is read, and offers Retry when it cannot be. */
export function StartScreen({ hasFailed }) {
  const { session } = useRuntime();

  return hasFailed ? (
    <EmptyState
      icon="alert-circle-outline"
      message={t('common.errors.startMessage')}
      title={t('common.errors.startTitle')}
    >
      <Button label={t('common.retry')} onPress={session.start} />
    </EmptyState>
  ) : (
    <Stack
      fill
      align="center"
      aria-label={t('common.loading')}
      justify="center"
      role="progressbar"
      style={styles.splash}
    >
      <Logo size={96} />
    </Stack>
  );
}

const styles = StyleSheet.create({ splash: { backgroundColor: colors.primary } });
