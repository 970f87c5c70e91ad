import { BiometricOffer } from '../../components/lock/biometric-offer';
import { IdleWarning } from '../../components/lock/idle-warning';
import { ForgotPasswordScreen } from '../../screens/auth/forgot-password-screen';
import { ResetPasswordScreen } from '../../screens/auth/reset-password-screen';
import { SettingsScreen } from '../../screens/patient/settings-screen';
import { ChangePasswordScreen } from '../../screens/shared/change-password-screen';
import { EditProfileScreen } from '../../screens/shared/edit-profile-screen';
import { HelpScreen } from '../../screens/shared/help-screen';
import { PrivacyNoticeScreen } from '../../screens/shared/privacy-notice-screen';
import { TermsScreen } from '../../screens/shared/terms-screen';
import { ROUTES } from '../routes';

const PUBLIC_SCREENS = [
  { component: HelpScreen, name: ROUTES.help, path: 'settings/help' },
  { component: TermsScreen, name: ROUTES.terms, path: 'settings/terms' },
  { component: PrivacyNoticeScreen, name: ROUTES.privacyNotice, path: 'settings/privacy' },
];

const ACCOUNT_SCREENS = [
  { component: EditProfileScreen, name: ROUTES.editProfile, path: 'settings/details' },
  { component: ChangePasswordScreen, name: ROUTES.changePassword, path: 'settings/password' },
];

export const settingsFeature = {
  authScreens: [
    ...PUBLIC_SCREENS,
    { component: ForgotPasswordScreen, name: ROUTES.forgotPassword, path: 'forgot-password' },
    { component: ResetPasswordScreen, name: ROUTES.resetPassword, path: 'reset-password' },
  ],
  clinicianComponents: [BiometricOffer, IdleWarning],
  clinicianScreens: [...PUBLIC_SCREENS, ...ACCOUNT_SCREENS],
  patientComponents: [BiometricOffer],
  patientScreens: [
    ...PUBLIC_SCREENS,
    ...ACCOUNT_SCREENS,
    { component: SettingsScreen, name: ROUTES.settings, path: 'settings' },
  ],
};
