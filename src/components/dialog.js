import { useContext, useEffect, useEffectEvent, useId, useRef } from 'react';
import { AccessibilityInfo, BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DialogRegistryContext } from '../hooks/use-dialog-registry';
import { ScrollViewRefContext } from '../hooks/use-field-focus';
import { useLayout } from '../hooks/use-layout';
import { useServices } from '../hooks/use-runtime';
import { colors, radii, shadows, sizes, spacing } from '../theme';
import { Stack } from './layout';
import { Text } from './text';

function DialogSurface({ actions, children, id, onDismiss, title, width = sizes.narrowWidth }) {
  const { keyboard } = useServices();
  const { fontScale, hasLargeText } = useLayout();
  const insets = useSafeAreaInsets();
  const { dialogIds } = useContext(DialogRegistryContext);
  const isCovered = dialogIds.slice(0, -1).includes(id);
  const scrollViewRef = useRef(null);
  const surfaceRef = useRef(null);
  const titleRef = useRef(null);
  const dismiss = useEffectEvent(onDismiss);

  // On a phone `focus` does nothing for a view, and the screen reader has a focus of its own.
  function focusDialog() {
    if (Platform.OS !== 'web') {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    } else if (!surfaceRef.current.matches(':focus-within')) {
      surfaceRef.current.focus();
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
          aria-hidden={isCovered}
          aria-label={title}
          inert={isCovered}
          role="dialog"
          style={[styles.surface, { maxWidth: width * fontScale }]}
          tabIndex={-1}
          onAccessibilityEscape={onDismiss}
          onKeyUp={(event) => event.key === 'Escape' && onDismiss()}
        >
          <keyboard.ResizableScrollView
            ref={scrollViewRef}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            tabIndex={0}
          >
            <Text ref={titleRef} headingLevel={2} variant="heading">
              {title}
            </Text>
            <ScrollViewRefContext value={scrollViewRef}>{children}</ScrollViewRefContext>
          </keyboard.ResizableScrollView>
          <Stack gap="sm" style={[styles.actions, !hasLargeText && styles.actionRow]}>
            {actions}
          </Stack>
        </View>
      </View>
    </keyboard.AvoidingView>
  );
}

/** A modal dialog, open while it is mounted. Its content is outside the navigator, so it cannot call `useNavigation`. */
export function Dialog(props) {
  const { registerDialog } = useContext(DialogRegistryContext);
  const id = useId();

  useEffect(() => registerDialog(id), [id, registerDialog]);

  return (
    <Portal>
      <DialogSurface id={id} {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  actionRow: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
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
