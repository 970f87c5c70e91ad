import { SettingsScreen } from '../../screens/patient/settings-screen';
import { EditProfileScreen } from '../../screens/shared/edit-profile-screen';
import { HelpScreen } from '../../screens/shared/help-screen';
import { PrivacyNoticeScreen } from '../../screens/shared/privacy-notice-screen';
import { TermsScreen } from '../../screens/shared/terms-screen';
import { ROUTES } from '../routes';

const PUBLIC_SCREENS = [
  { component: HelpScreen, name: ROUTES.help, path: 'help' },
  { component: TermsScreen, name: ROUTES.terms, path: 'terms' },
  { component: PrivacyNoticeScreen, name: ROUTES.privacyNotice, path: 'privacy' },
];

const ACCOUNT_SCREENS = [{ component: EditProfileScreen, name: ROUTES.editProfile, path: 'settings/details' }];

export const settingsFeature = {
  authScreens: PUBLIC_SCREENS,
  clinicianScreens: [...PUBLIC_SCREENS, ...ACCOUNT_SCREENS],
  patientScreens: [
    ...PUBLIC_SCREENS,
    ...ACCOUNT_SCREENS,
    { component: SettingsScreen, name: ROUTES.settings, path: 'settings' },
  ],
};
