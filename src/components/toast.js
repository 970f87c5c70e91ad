import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/use-layout';
import { radii, sizes, spacing } from '../theme';
import { Text } from './text';

const DURATION_MS = 3_500;
const NAVIGATION_BAR_HEIGHT = 64;

/**
 * Placed where it covers no control: for a patient between the header's buttons, which the keyboard cannot hide, and for
 * a clinician in the middle of the bottom edge.
 */
export function Toast({ message, onDismiss }) {
  const { isClinician, isPhoneWidth } = useLayout();
  const insets = useSafeAreaInsets();
  const position = isClinician
    ? [styles.clinicianLayer, { bottom: insets.bottom + (isPhoneWidth ? NAVIGATION_BAR_HEIGHT : spacing.xs) }]
    : [styles.patientLayer, { top: insets.top }];

  return (
    <View style={[styles.layer, position]}>
      <Snackbar visible duration={DURATION_MS} style={styles.toast} wrapperStyle={styles.wrapper} onDismiss={onDismiss}>
        <Text color="onPrimary" maxFontSizeMultiplier={1.5} variant="detail">
          {message}
        </Text>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  clinicianLayer: { alignSelf: 'center', maxWidth: sizes.narrowWidth },
  layer: { pointerEvents: 'none', position: 'absolute' },
  patientLayer: { left: sizes.touchTarget - spacing.xs, right: sizes.touchTarget - spacing.xs },
  toast: { borderRadius: radii.field },
  wrapper: { paddingBottom: 0, position: 'relative' },
});
