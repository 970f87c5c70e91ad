import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/use-layout';
import { colors, radii, shadows, sizes, spacing } from '../theme';
import { Text } from './text';
import { Touchable } from './touchable';

function Tabs({ onChange, onSelectedLayout, options, selectedStyle, style, textVariant, value }) {
  return options.map((option) => {
    const isSelected = option.value === value;

    return (
      <Touchable
        key={option.value}
        aria-selected={isSelected}
        hitSlop={spacing.xs}
        role="tab"
        style={[style, isSelected && selectedStyle]}
        onLayout={({ nativeEvent }) => isSelected && onSelectedLayout?.(nativeEvent.layout)}
        onPress={() => onChange(option.value)}
      >
        <Text align="center" color={isSelected ? 'primary' : 'textSecondary'} variant={textVariant}>
          {option.label}
        </Text>
      </Touchable>
    );
  });
}

/**
 * Switches between views of the same content. `options` is `[{ value, label }]`. Set `fitsContent` when the control has
 * no width of its own, as in a row: on a phone, growing segments would widen it to all the available space.
 */
export function SegmentedControl({ fitsContent = false, label, style, ...props }) {
  const segmentStyle = [styles.segment, !fitsContent && styles.growingSegment];

  return (
    <View aria-label={label} role="tablist" style={[styles.control, style]}>
      <Tabs selectedStyle={styles.selectedSegment} style={segmentStyle} textVariant="label" {...props} />
    </View>
  );
}

/** Underlined tabs for the sections of a clinician screen. They wrap, or scroll where a second row would not fit. */
export function TabStrip({ label, ...props }) {
  const { isPhoneWidth, isShort, isWide } = useLayout();
  const scrollViewRef = useRef(null);
  const isScrollable = isPhoneWidth || isShort;
  const tabList = (
    <View
      aria-label={label}
      role="tablist"
      style={[styles.tabs, isWide && styles.wideTabs, !isScrollable && styles.wrappedTabs]}
    >
      <Tabs
        selectedStyle={styles.selectedTab}
        style={styles.tab}
        textVariant="strong"
        onSelectedLayout={({ x }) => scrollViewRef.current?.scrollTo({ animated: false, x: x - sizes.touchTarget })}
        {...props}
      />
    </View>
  );

  return (
    <View style={styles.strip}>
      {isScrollable ? (
        <ScrollView ref={scrollViewRef} horizontal>
          {tabList}
        </ScrollView>
      ) : (
        tabList
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    backgroundColor: colors.neutralContainer,
    borderRadius: radii.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    padding: spacing.xs,
  },
  growingSegment: { flexGrow: 1 },
  segment: {
    borderRadius: radii.field,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget - spacing.sm,
    paddingHorizontal: spacing.md,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.raised },
  selectedTab: { borderBottomColor: colors.primary },
  strip: { borderBottomColor: colors.divider, borderBottomWidth: 1 },
  tab: {
    borderBottomColor: colors.transparent,
    borderBottomWidth: 3,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  tabs: { flexDirection: 'row' },
  wideTabs: { columnGap: spacing.sm },
  wrappedTabs: { flexWrap: 'wrap' },
});
