import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Logo } from '..';
import { useIsForeground } from '../../hooks/use-is-foreground';
import { useLockState } from '../../hooks/use-lock-state';
import { colors } from '../../theme';
import { LockOverlay } from './lock-overlay';

/** What the app switcher shows, and what is drawn on return until the lock has been checked. */
function PrivacyCover() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]} testID="privacy-cover">
      <Logo size={96} />
    </View>
  );
}

/** Keeps `children` mounted behind the lock, so that forms and calls survive it. */
export function LockGate({ children }) {
  const lockState = useLockState();
  const isForeground = useIsForeground();
  const isLocked = Boolean(lockState?.isLocked);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  if (!lockState) {
    return <PrivacyCover />;
  }
  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        inert={isLocked}
        style={[styles.content, isLocked && styles.hiddenContent]}
      >
        {children}
      </View>
      {isLocked ? <LockOverlay /> : null}
      {isLocked || isForeground ? null : <PrivacyCover />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  cover: { alignItems: 'center', backgroundColor: colors.primary, justifyContent: 'center', pointerEvents: 'none' },
  // `display: 'none'` would discard native views and scroll positions.
  hiddenContent: { opacity: 0, pointerEvents: 'none' },
});
