import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useContext } from 'react';
import { useFormState } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';

import { describeError, isRetryable } from '../errors/request-error';
import { useFeedback } from '../hooks/use-feedback';
import { ScrollViewRefContext } from '../hooks/use-field-focus';
import { useLayout } from '../hooks/use-layout';
import { useUnloadWarning } from '../hooks/use-unload-warning';
import { t } from '../i18n';
import { sizes, spacing } from '../theme';
import { Button } from './button';
import { Card } from './card';
import { Dialog } from './dialog';
import { ImplicitSubmitContext } from './field';
import { Row, Stack } from './layout';
import { Notice } from './notice';
import { Screen } from './screen';

// Every `form` prop is the result of `useAppForm`.

function useConfirmDiscard() {
  const { confirm } = useFeedback();

  return () =>
    confirm({
      cancelLabel: t('common.form.keepEditing'),
      confirmLabel: t('common.form.discard'),
      isDestructive: true,
      message: t('common.form.discardMessage'),
      title: t('common.form.discardTitle'),
    });
}

// Enter submits a form in a browser. On a phone it would save before the optional fields were reached.
const getImplicitSubmit = (form) => (Platform.OS === 'web' ? form.submit : undefined);

export function FormError({ form: { submit, submitError } }) {
  return submitError ? (
    <Notice isAlert tone="error" {...describeError(submitError)}>
      {isRetryable(submitError) ? <Button isCompact label={t('common.retry')} variant="link" onPress={submit} /> : null}
    </Notice>
  ) : null;
}

export function SubmitButton({ form, ...props }) {
  const { isSubmitting } = useFormState({ control: form.control });

  return <Button isLoading={isSubmitting} onPress={form.submit} {...props} />;
}

/**
 * A `Screen` with one primary action in its footer, which asks before it is left with unsaved input. A clinician sees
 * the fields in a card of `maxWidth`, or with `hasCard: false` lays out their own.
 */
export function FormScreen({
  children,
  form,
  hasCard = true,
  maxWidth = sizes.formWidth,
  submitLabel,
  ...screenProps
}) {
  const navigation = useNavigation();
  const { isClinician } = useLayout();
  const { isDirty } = useFormState({ control: form.control });
  const confirmDiscard = useConfirmDiscard();
  const Container = isClinician && hasCard ? Card : Stack;
  const submitButton = (
    <SubmitButton form={form} label={submitLabel} style={isClinician ? styles.clinicianSubmit : null} />
  );

  useUnloadWarning(isDirty);
  usePreventRemove(isDirty, async ({ data }) => {
    if (form.isSaved() || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  const footer = (
    <>
      <FormError form={form} />
      {isClinician ? (
        <Row wrap gap="sm">
          {submitButton}
          <Button label={t('common.cancel')} variant="text" onPress={navigation.goBack} />
        </Row>
      ) : (
        submitButton
      )}
    </>
  );

  return (
    <Screen isPlain bodyProps={{ canRefresh: false }} footer={footer} {...screenProps}>
      <Container gap="lg" style={isClinician && hasCard ? [styles.card, { maxWidth }] : null}>
        <ImplicitSubmitContext value={isClinician && hasCard ? getImplicitSubmit(form) : undefined}>
          {children}
        </ImplicitSubmitContext>
      </Container>
    </Screen>
  );
}

// It follows the fields, which can fill the dialog.
function DialogFormError({ form }) {
  const scrollViewRef = useContext(ScrollViewRefContext);

  return (
    <Stack onLayout={() => scrollViewRef.current?.scrollToEnd({ animated: false })}>
      <FormError form={form} />
    </Stack>
  );
}

/** A short form in a `Dialog`. Close it from the form's `onSuccess`. */
export function FormDialog({ children, form, isDestructive = false, onClose, submitLabel, ...dialogProps }) {
  const { isDirty } = useFormState({ control: form.control });
  const confirmDiscard = useConfirmDiscard();

  useUnloadWarning(isDirty);

  async function dismiss() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  const actions = (
    <>
      <Button label={t('common.cancel')} variant="text" onPress={dismiss} />
      <SubmitButton form={form} label={submitLabel} variant={isDestructive ? 'danger' : 'primary'} />
    </>
  );

  return (
    <Dialog actions={actions} onDismiss={dismiss} {...dialogProps}>
      <ImplicitSubmitContext value={getImplicitSubmit(form)}>{children}</ImplicitSubmitContext>
      {form.submitError ? <DialogFormError form={form} /> : null}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl },
  clinicianSubmit: { minWidth: 180 },
});
