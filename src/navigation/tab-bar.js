import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Row, Text, Touchable } from '../components';
import { useLayout } from '../hooks/use-layout';
import { t } from '../i18n';
import { colors, fonts, radii, sizes, spacing } from '../theme';

export function TabBar({ descriptors, navigation, state }) {
  const insets = useSafeAreaInsets();
  const { isCramped } = useLayout();

  return (
    <Row
      aria-label={t('navigation.main')}
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}
    >
      {state.routes.map((route, index) => {
        const { icon, title } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';

        return (
          <Touchable
            key={route.key}
            aria-label={title}
            aria-selected={isSelected}
            role="tab"
            style={styles.tab}
            onPress={() => navigation.navigate(route.name)}
          >
            <View style={[styles.pill, isCramped && styles.narrowPill, isSelected && styles.selectedPill]}>
              <Icon color={color} name={icon} />
            </View>
            <Text
              adjustsFontSizeToFit
              color={color}
              maxFontSizeMultiplier={isCramped ? 1 : 1.2}
              numberOfLines={1}
              style={[isCramped && styles.narrowLabel, isSelected && styles.selectedLabel]}
              variant="caption"
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  narrowLabel: { letterSpacing: -0.4 },
  narrowPill: { width: 44 },
  pill: {
    alignItems: 'center',
    borderRadius: radii.card,
    height: 30,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 56,
  },
  selectedLabel: { fontFamily: fonts.bold },
  selectedPill: { backgroundColor: colors.primaryContainer },
  tab: { alignItems: 'center', flexGrow: 1, flexShrink: 1, gap: 2, minHeight: sizes.touchTarget },
});
