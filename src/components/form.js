import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { describeError, isRetryable } from '../errors/request-error';
import { useFeedback } from '../hooks/use-feedback';
import { useLayout } from '../hooks/use-layout';
import { t } from '../i18n';
import { sizes, spacing } from '../theme';
import { Button } from './button';
import { Card } from './card';
import { Dialog } from './dialog';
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
        {children}
      </Container>
    </Screen>
  );
}

/** A short form in a `Dialog`. Close it from the form's `onSuccess`. */
export function FormDialog({ children, form, isDestructive = false, onClose, submitLabel, ...dialogProps }) {
  const { isDirty } = useFormState({ control: form.control });
  const confirmDiscard = useConfirmDiscard();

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
      {children}
      <FormError form={form} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl },
  clinicianSubmit: { minWidth: 180 },
});
