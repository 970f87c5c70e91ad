import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Row, Stack, Text } from '..';
import { useServices } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { colors, sizes, spacing } from '../../theme';
import { BrandHeader, BrandPanel } from './brand';

const PANEL_MIN_WINDOW_SIZE = { height: 500, width: 800 };
// The space below the caret that brings the submit button above the keyboard with the password field.
const CARET_CLEARANCE = 170;

/** The brand header and the permanent "contact your provider" footer around a sign-in or unlock form. */
export function BrandedScreen({ children }) {
  const { keyboard } = useServices();
  const insets = useSafeAreaInsets();
  const { height, width } = useWindowDimensions();
  const hasPanel = width >= PANEL_MIN_WINDOW_SIZE.width && height >= PANEL_MIN_WINDOW_SIZE.height;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {hasPanel ? <BrandPanel /> : null}
      <Stack fill>
        <keyboard.AwareScrollView
          bottomOffset={CARET_CLEARANCE}
          bounces={false}
          contentContainerStyle={hasPanel ? styles.centeredContent : undefined}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
        >
          {hasPanel ? null : <BrandHeader />}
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
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { backgroundColor: colors.surface, flex: 1 },
  centeredContent: { flexGrow: 1, justifyContent: 'center' },
  column: { alignSelf: 'center', maxWidth: sizes.narrowWidth, paddingHorizontal: spacing.xl, width: '100%' },
  footer: {
    backgroundColor: colors.background,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    paddingTop: spacing.md,
  },
  form: { paddingVertical: spacing.xl },
  screen: { backgroundColor: colors.primary, flex: 1, flexDirection: 'row' },
});
