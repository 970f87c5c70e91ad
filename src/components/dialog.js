import { createContext, useContext, useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../hooks/use-runtime';
import { colors, radii, shadows, sizes, spacing } from '../theme';
import { Row } from './layout';
import { Text } from './text';

/** `registerDialog()` marks the screens behind a dialog as inert until the function it returns is called. */
export const DialogRegistryContext = createContext(null);

function DialogSurface({ actions, children, onDismiss, title, width = sizes.narrowWidth }) {
  const { keyboard } = useServices();
  const insets = useSafeAreaInsets();
  const surfaceRef = useRef(null);
  const titleRef = useRef(null);
  const dismiss = useEffectEvent(onDismiss);

  // On a phone `focus` does nothing for a view, and the screen reader has a focus of its own.
  function focusDialog() {
    if (Platform.OS === 'web') {
      surfaceRef.current.focus();
    } else {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }

  useEffect(focusDialog, []);

  // The latest listener is called first, so subscribing again would take Back from a dialog above this one.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });

    return () => subscription.remove();
  }, []);

  return (
    <keyboard.AvoidingView style={styles.backdrop}>
      <View style={[styles.frame, { marginBottom: insets.bottom, marginTop: insets.top }]}>
        <View
          ref={surfaceRef}
          aria-modal
          aria-label={title}
          role="dialog"
          style={[styles.surface, { maxWidth: width }]}
          tabIndex={-1}
          onAccessibilityEscape={onDismiss}
          onKeyUp={(event) => event.key === 'Escape' && onDismiss()}
        >
          <keyboard.ResizableScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            tabIndex={0}
          >
            <Text ref={titleRef} headingLevel={2} variant="heading">
              {title}
            </Text>
            {children}
          </keyboard.ResizableScrollView>
          <Row wrap gap="sm" justify="flex-end" style={styles.actions}>
            {actions}
          </Row>
        </View>
      </View>
    </keyboard.AvoidingView>
  );
}

/** A modal dialog, open while it is mounted. Its content is outside the navigator, so it cannot call `useNavigation`. */
export function Dialog(props) {
  const registerDialog = useContext(DialogRegistryContext);

  useEffect(registerDialog, [registerDialog]);

  return (
    <Portal>
      <DialogSurface {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  backdrop: { backgroundColor: colors.backdrop, flex: 1 },
  content: { gap: spacing.lg, paddingBottom: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
  frame: { alignItems: 'center', flex: 1, justifyContent: 'center', padding: spacing.lg },
  scrollView: { flexGrow: 0 },
  surface: {
    backgroundColor: colors.surface,
    borderRadius: radii.hero,
    boxShadow: shadows.floating,
    maxHeight: '100%',
    outlineWidth: 0,
    outlineStyle: 'solid',
    overflow: 'hidden',
    width: '100%',
  },
});
