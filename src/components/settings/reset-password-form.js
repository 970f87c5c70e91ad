import { useNavigation } from '@react-navigation/native';
import * as v from 'valibot';

import { Button, FormScreen, Notice, TextField } from '..';
import { accountEmailSchema } from '../../forms/account-email-schema';
import { buildRequiredTextSchema, newPasswordSchema } from '../../forms/schemas';
import { useAppForm } from '../../forms/use-app-form';
import { useAction } from '../../hooks/use-action';
import { useFeedback } from '../../hooks/use-feedback';
import { t } from '../../i18n';
import { useRequestPasswordResetMutation, useResetPasswordMutation } from '../../store/api/password-api';
import { EmailField, NewPasswordField } from '../auth/credential-fields';

const schema = v.object({
  email: accountEmailSchema,
  code: buildRequiredTextSchema(t('settings.reset.codeRequired')),
  newPassword: newPasswordSchema,
});

function ResendButton({ email }) {
  const { showToast } = useFeedback();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const [resendCode, isSending] = useAction(async () => {
    await requestPasswordReset({ email }).unwrap();
    showToast(t('settings.reset.resent'));
  });

  return <Button isLoading={isSending} label={t('settings.reset.resend')} variant="link" onPress={resendCode} />;
}

/** `email` is the address that a code has just been requested for. Without it the form asks for one. */
export function ResetPasswordForm({ email = '', onBack }) {
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const [resetPassword] = useResetPasswordMutation();
  const form = useAppForm({
    defaultValues: { code: '', email, newPassword: '' },
    onSubmit: (values) => resetPassword(values).unwrap(),
    onSuccess() {
      showToast(t('settings.reset.done'));
      navigation.popToTop();
    },
    schema,
  });

  return (
    <FormScreen form={form} submitLabel={t('settings.reset.submit')} title={t('settings.reset.title')} onBack={onBack}>
      {email ? (
        <Notice
          isAlert
          icon="email-outline"
          message={t('settings.reset.sentMessage', { email })}
          title={t('settings.reset.sentTitle')}
        />
      ) : (
        <EmailField enterKeyHint="next" form={form} onSubmitEditing={() => form.setFocus('code')} />
      )}
      <TextField
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        control={form.control}
        enterKeyHint="next"
        label={t('settings.reset.code')}
        name="code"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField form={form} />
      {email ? <ResendButton email={email} /> : null}
    </FormScreen>
  );
}
