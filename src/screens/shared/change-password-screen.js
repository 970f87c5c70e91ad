import * as v from 'valibot';

import { FormScreen, Text, TextField } from '../../components';
import { NewPasswordField } from '../../components/auth/credential-fields';
import { newPasswordSchema } from '../../forms/schemas';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { t } from '../../i18n';
import { useChangePasswordMutation } from '../../store/api/password-api';

const schema = v.object({
  currentPassword: v.pipe(v.string(), v.nonEmpty(t('settings.password.currentRequired'))),
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({ navigation }) {
  const { showToast } = useFeedback();
  const [changePassword] = useChangePasswordMutation();
  const form = useAppForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: (passwords) => changePassword(passwords).unwrap(),
    onSuccess() {
      showToast(t('settings.password.changed'));
      navigation.goBack();
    },
    schema,
  });

  return (
    <FormScreen form={form} submitLabel={t('settings.password.save')} title={t('settings.password.change')}>
      <Text color="textSecondary">{t('settings.password.changeMessage')}</Text>
      <TextField
        isPassword
        autoComplete="current-password"
        control={form.control}
        enterKeyHint="next"
        label={t('settings.password.current')}
        name="currentPassword"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField form={form} />
    </FormScreen>
  );
}
