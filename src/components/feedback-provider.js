import { useMemo, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useAnnouncement } from '../hooks/use-announcement';
import { DialogRegistryContext, useDialogRegistry } from '../hooks/use-dialog-registry';
import { FeedbackContext } from '../hooks/use-feedback';
import { t } from '../i18n';
import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';
import { Toast } from './toast';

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

/** Hosts dialogs and toasts above `children`, and provides `useFeedback`. */
export function FeedbackProvider({ children }) {
  const dialogRegistry = useDialogRegistry();
  const [requests, setRequests] = useState([]);
  const [toast, setToast] = useState(null);
  const [request] = requests;

  useAnnouncement(toast?.message);
  const hasOpenDialog = dialogRegistry.dialogIds.length > 0;

  const feedback = useMemo(
    () => ({
      confirm(options) {
        // In a browser this would lose the focus that the dialog returns to.
        if (Platform.OS !== 'web') {
          Keyboard.dismiss();
        }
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
      <DialogRegistryContext value={dialogRegistry}>
        <Portal.Host>
          {/* A collapsable view is created when it is hidden, and moving the screens into it resets their native state. */}
          <View aria-hidden={hasOpenDialog} collapsable={false} inert={hasOpenDialog} style={styles.content}>
            {children}
          </View>
          {request ? <ConfirmDialog request={request} onAnswer={answerRequest} /> : null}
        </Portal.Host>
        {toast ? <Toast key={toast.id} message={toast.message} onDismiss={() => setToast(null)} /> : null}
      </DialogRegistryContext>
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
