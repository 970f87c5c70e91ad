import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Logo, Row, Stack, Text } from '..';
import { useServices } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { colors, radii, sizes, spacing } from '../../theme';

const TALL_WINDOW_HEIGHT = 700;
// The space below the caret that brings the submit button above the keyboard with the password field.
const CARET_CLEARANCE = 170;

/** The brand header and the permanent "contact your provider" footer around a sign-in or unlock form. */
export function BrandedScreen({ children }) {
  const { keyboard } = useServices();
  const insets = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <keyboard.AwareScrollView
        bottomOffset={CARET_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.body}
      >
        <View style={[styles.hero, isTall && styles.tallHero]}>
          <Stack style={styles.column}>
            <Logo size={isTall ? 56 : 40} />
            <Text color="onPrimary" headingLevel={1} style={styles.name} variant="title">
              {t('common.appName')}
            </Text>
            <Text color="onPrimarySecondary">{t('common.tagline')}</Text>
          </Stack>
        </View>
        <Stack gap="md" style={[styles.column, styles.form]}>
          {children}
        </Stack>
      </keyboard.AwareScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        <Row align="flex-start" gap="md" style={styles.column}>
          <Icon name="information-outline" />
          <Text maxFontSizeMultiplier={1.3} variant="detail">
            {t('auth.providerNotice')}
          </Text>
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { backgroundColor: colors.surface, flex: 1 },
  column: { alignSelf: 'center', maxWidth: sizes.narrowWidth, paddingHorizontal: spacing.xl, width: '100%' },
  footer: {
    backgroundColor: colors.background,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    paddingTop: spacing.md,
  },
  form: { paddingVertical: spacing.xl },
  hero: {
    backgroundColor: colors.primary,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    paddingVertical: spacing.lg,
  },
  name: { marginTop: spacing.sm },
  screen: { backgroundColor: colors.primary, flex: 1 },
  tallHero: { paddingBottom: spacing.xxl, paddingTop: spacing.xxl + spacing.xl },
});
