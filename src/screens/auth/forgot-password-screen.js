import { useState } from 'react';
import * as v from 'valibot';

import { Button, FormError, Screen, SubmitButton, Text } from '../../components';
import { EmailField } from '../../components/auth/credential-fields';
import { ResetPasswordForm } from '../../components/settings/reset-password-form';
import { accountEmailSchema } from '../../forms/account-email-schema';
import { useAppForm } from '../../forms/use-app-form';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useRequestPasswordResetMutation } from '../../store/api/password-api';

const schema = v.object({ email: accountEmailSchema });

export function ForgotPasswordScreen({ navigation }) {
  // State instead of a route param, which a browser would keep in its history.
  const [requestedEmail, setRequestedEmail] = useState(null);
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const form = useAppForm({
    defaultValues: { email: '' },
    isReusable: true,
    async onSubmit({ email }) {
      await requestPasswordReset({ email }).unwrap();
      return email;
    },
    onSuccess: setRequestedEmail,
    schema,
  });

  if (requestedEmail) {
    return <ResetPasswordForm email={requestedEmail} onBack={() => setRequestedEmail(null)} />;
  }

  const footer = (
    <>
      <FormError form={form} />
      <SubmitButton form={form} label={t('settings.reset.sendCode')} />
    </>
  );

  return (
    <Screen isPlain bodyProps={{ canRefresh: false }} footer={footer} title={t('settings.reset.forgotTitle')}>
      <Text color="textSecondary">{t('settings.reset.forgotMessage')}</Text>
      <EmailField enterKeyHint="send" form={form} onSubmitEditing={form.submit} />
      <Button
        label={t('settings.reset.haveCode')}
        variant="link"
        onPress={() => navigation.navigate(ROUTES.resetPassword)}
      />
    </Screen>
  );
}
