import { createContext, useContext, useEffect, useRef } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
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

  useEffect(() => surfaceRef.current?.focus?.(), []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });

    return () => subscription.remove();
  }, [onDismiss]);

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
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled" tabIndex={0}>
            <Text headingLevel={2} variant="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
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
