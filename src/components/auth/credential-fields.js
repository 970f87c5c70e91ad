import { TextField } from '..';
import { t } from '../../i18n';

export function NewPasswordField({ form, ...props }) {
  return (
    <TextField
      isPassword
      autoComplete="new-password"
      control={form.control}
      enterKeyHint="go"
      hint={t('settings.password.hint')}
      label={t('settings.password.new')}
      name="newPassword"
      onSubmitEditing={form.submit}
      {...props}
    />
  );
}

export function EmailField({ form, ...props }) {
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      control={form.control}
      inputMode="email"
      label={t('auth.email')}
      name="email"
      {...props}
    />
  );
}
