import { ResetPasswordForm } from '../../components/settings/reset-password-form';

export function ResetPasswordScreen() {
  return <ResetPasswordForm />;
}
