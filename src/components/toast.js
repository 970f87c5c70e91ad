import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/use-layout';
import { radii, sizes, spacing } from '../theme';
import { Text } from './text';

const DURATION_MS = 3_500;

/** On a phone it lies between the header's buttons, where it covers no control and the keyboard cannot hide it. */
export function Toast({ message, onDismiss }) {
  const { isClinician } = useLayout();
  const insets = useSafeAreaInsets();
  const position = isClinician
    ? [styles.clinicianLayer, { bottom: insets.bottom, left: insets.left }]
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
  clinicianLayer: { maxWidth: sizes.narrowWidth, minWidth: 208, padding: spacing.xs },
  layer: { pointerEvents: 'none', position: 'absolute' },
  patientLayer: { left: sizes.touchTarget - spacing.xs, right: sizes.touchTarget - spacing.xs },
  toast: { borderRadius: radii.field },
  wrapper: { paddingBottom: 0, position: 'relative' },
});
