import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, Logo, Row, Stack, Text } from '..';
import { t } from '../../i18n';
import { colors, radii, sizes, spacing } from '../../theme';

const TALL_WINDOW_HEIGHT = 700;
const FEATURE_ICONS = { readings: 'heart-pulse', visits: 'video-outline', plans: 'clipboard-text-outline' };

function AppName({ style }) {
  return (
    <Text color="onPrimary" headingLevel={1} style={style} variant="title">
      {t('common.appName')}
    </Text>
  );
}

function BrandName({ logoSize }) {
  return (
    <>
      <Logo size={logoSize} />
      <AppName style={styles.name} />
      <Text color="onPrimarySecondary">{t('common.tagline')}</Text>
    </>
  );
}

/** Above the form, on a phone. */
export function BrandHeader() {
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;

  // A short window has no room for more above the form's buttons.
  return isTall ? (
    <View style={[styles.header, styles.tallHeader]}>
      <Stack style={styles.column}>
        <BrandName logoSize={56} />
      </Stack>
    </View>
  ) : (
    <View style={styles.header}>
      <Row gap="md" style={styles.column}>
        <Logo size={36} />
        <AppName />
      </Row>
    </View>
  );
}

/** Beside the form, on a tablet. */
export function BrandPanel() {
  return (
    <ScrollView contentContainerStyle={styles.panelContent} style={styles.panel}>
      <Stack style={styles.column}>
        <BrandName logoSize={80} />
        <Stack gap="lg" style={styles.features}>
          {Object.entries(FEATURE_ICONS).map(([key, icon]) => (
            <Row key={key} gap="md">
              <Icon color="onPrimarySecondary" name={icon} />
              <Text color="onPrimary">{t(`common.features.${key}`)}</Text>
            </Row>
          ))}
        </Stack>
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', maxWidth: sizes.narrowWidth, paddingHorizontal: spacing.xl, width: '100%' },
  features: {
    borderTopColor: colors.primaryTrack,
    borderTopWidth: 1,
    marginTop: spacing.xxl,
    paddingTop: spacing.xxl,
  },
  header: {
    backgroundColor: colors.primary,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    paddingVertical: spacing.lg,
  },
  name: { marginTop: spacing.sm },
  panel: { flexGrow: 0, flexShrink: 0, width: '44%' },
  panelContent: { flexGrow: 1, justifyContent: 'center', padding: spacing.sm },
  tallHeader: { paddingBottom: spacing.xxl, paddingTop: spacing.xxl + spacing.xl },
});
