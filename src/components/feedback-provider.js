import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { FeedbackContext } from '../hooks/use-feedback';
import { useServices } from '../hooks/use-runtime';
import { t } from '../i18n';
import { radii, sizes } from '../theme';
import { Button } from './button';
import { Dialog, DialogRegistryContext } from './dialog';
import { Text } from './text';

const TOAST_DURATION_MS = 3_500;
// Clears a footer or the tab bar.
const TOAST_BOTTOM_OFFSET = 76;

function ConfirmDialog({ onAnswer, request }) {
  const {
    cancelLabel = t('common.cancel'),
    confirmLabel = t('common.ok'),
    content,
    isDestructive,
    message,
    title,
  } = request;
  const actions = (
    <>
      {cancelLabel ? <Button label={cancelLabel} variant="text" onPress={() => onAnswer(false)} /> : null}
      <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => onAnswer(true)} />
    </>
  );

  return (
    <Dialog actions={actions} title={title} onDismiss={() => onAnswer(false)}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {content}
    </Dialog>
  );
}

function useDialogRegistry() {
  const { captureFocus } = useServices();
  const [dialogCount, setDialogCount] = useState(0);
  const restoreFocusRef = useRef(null);

  const registerDialog = useCallback(() => {
    restoreFocusRef.current ??= captureFocus?.();
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, [captureFocus]);

  useEffect(() => {
    if (dialogCount === 0) {
      restoreFocusRef.current?.();
      restoreFocusRef.current = null;
    }
  }, [dialogCount]);

  return { hasOpenDialog: dialogCount > 0, registerDialog };
}

/** Hosts dialogs and toasts above `children`, and provides `useFeedback`. */
export function FeedbackProvider({ children }) {
  const { hasOpenDialog, registerDialog } = useDialogRegistry();
  const [requests, setRequests] = useState([]);
  const [toast, setToast] = useState(null);
  const [request] = requests;

  const feedback = useMemo(
    () => ({
      confirm(options) {
        Keyboard.dismiss();
        return new Promise((resolve) =>
          setRequests((pendingRequests) => [...pendingRequests, { ...options, resolve }]),
        );
      },
      showToast: (message) => setToast((previousToast) => ({ id: (previousToast?.id ?? 0) + 1, message })),
    }),
    [],
  );

  function answerRequest(isConfirmed) {
    setRequests((pendingRequests) => pendingRequests.filter((pendingRequest) => pendingRequest !== request));
    request.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <DialogRegistryContext value={registerDialog}>
        <Portal.Host>
          <View aria-hidden={hasOpenDialog} inert={hasOpenDialog} style={styles.content}>
            {children}
          </View>
          {request ? <ConfirmDialog request={request} onAnswer={answerRequest} /> : null}
        </Portal.Host>
        {toast ? (
          <View style={styles.toastLayer}>
            <Snackbar
              key={toast.id}
              visible
              duration={TOAST_DURATION_MS}
              style={styles.toast}
              onDismiss={() => setToast(null)}
            >
              <Text color="onPrimary" variant="detail">
                {toast.message}
              </Text>
            </Snackbar>
          </View>
        ) : null}
      </DialogRegistryContext>
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  toast: { borderRadius: radii.field },
  toastLayer: {
    alignSelf: 'center',
    bottom: TOAST_BOTTOM_OFFSET,
    maxWidth: sizes.narrowWidth,
    pointerEvents: 'none',
    position: 'absolute',
    width: '100%',
  },
});
