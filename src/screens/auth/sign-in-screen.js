import { useSelector } from 'react-redux';
import * as v from 'valibot';

import { Button, FormError, Notice, SubmitButton, TextField } from '../../components';
import { BrandedScreen } from '../../components/auth/branded-screen';
import { EmailField } from '../../components/auth/credential-fields';
import { buildRequiredTextSchema, currentPasswordSchema } from '../../forms/schemas';
import { useAppForm } from '../../forms/use-app-form';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { selectSession } from '../../store/session-slice';

const schema = v.object({
  email: buildRequiredTextSchema(t('auth.emailRequired')),
  password: currentPasswordSchema,
});

export function SignInScreen({ navigation }) {
  const { session } = useRuntime();
  const { signOutReason } = useSelector(selectSession);
  const form = useAppForm({ defaultValues: { email: '', password: '' }, onSubmit: session.signIn, schema });

  return (
    <BrandedScreen>
      {signOutReason ? <Notice message={t(`auth.signOutReasons.${signOutReason}`)} /> : null}
      <EmailField enterKeyHint="next" form={form} onSubmitEditing={() => form.setFocus('password')} />
      <TextField
        isPassword
        autoComplete="current-password"
        control={form.control}
        enterKeyHint="go"
        label={t('auth.password')}
        name="password"
        onSubmitEditing={form.submit}
      />
      <Button
        label={t('auth.forgotPassword')}
        variant="link"
        onPress={() => navigation.navigate(ROUTES.forgotPassword)}
      />
      <FormError form={form} />
      <SubmitButton form={form} label={t('auth.signIn')} />
      <Button
        label={t('auth.haveInvitation')}
        variant="secondary"
        onPress={() => navigation.navigate(ROUTES.activation)}
      />
    </BrandedScreen>
  );
}
