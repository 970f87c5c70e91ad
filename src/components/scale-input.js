import { StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/use-layout';
import { colors, radii, sizes, spacing } from '../theme';
import { Text } from './text';
import { Touchable } from './touchable';

const PHONE_CELL_HEIGHT = 64;

/** One tile per value, none selected at first: four to a row on a phone, and one row for a clinician. */
export function ScaleInput({ label, max, min, onChange, value }) {
  const { isClinician } = useLayout();
  const values = Array.from({ length: max - min + 1 }, (_value, index) => min + index);

  return (
    <View aria-label={label} role="radiogroup" style={styles.grid}>
      {values.map((option) => (
        <View key={option} style={[styles.slot, !isClinician && styles.phoneSlot]}>
          <Touchable
            aria-checked={option === value}
            role="radio"
            style={[styles.tile, !isClinician && styles.phoneTile, option === value && styles.selectedTile]}
            onPress={() => onChange(option)}
          >
            <Text color={option === value ? 'onPrimary' : 'text'} variant={isClinician ? 'strong' : 'heading'}>
              {String(option)}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  phoneSlot: { width: '25%' },
  phoneTile: { minHeight: PHONE_CELL_HEIGHT },
  selectedTile: { backgroundColor: colors.primary, borderColor: colors.primary },
  slot: { padding: spacing.xs },
  tile: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.field,
    borderWidth: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
});
