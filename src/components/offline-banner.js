import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { useAnnouncement } from '../hooks/use-announcement';
import { t } from '../i18n';
import { selectIsOffline } from '../store/connection-slice';
import { colors, spacing } from '../theme';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

/** Shows the banner above `children`. It covers the status bar, so they then get no top inset. */
export function OfflineBanner({ children }) {
  const isOffline = useSelector(selectIsOffline);
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(() => (isOffline ? { ...insets, top: 0 } : insets), [insets, isOffline]);

  useAnnouncement(isOffline && t('common.offlineBanner'));

  return (
    <>
      {isOffline ? (
        <Row
          aria-live="polite"
          gap="sm"
          justify="center"
          role="status"
          style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}
        >
          <Icon color="onPrimary" name="cloud-off-outline" size={18} />
          <Text color="onPrimary" maxFontSizeMultiplier={1.3} variant="detail">
            {t('common.offlineBanner')}
          </Text>
        </Row>
      ) : null}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: colors.offlineBanner, paddingBottom: spacing.sm, paddingHorizontal: spacing.md },
});
