import { NavigationContainer } from '@react-navigation/native';

import { useServices } from '../hooks/use-runtime';
import { useUser } from '../hooks/use-user';
import { t } from '../i18n';
import { navigationTheme } from '../theme/library-themes';
import { CLINICIAN_SCREENS, CLINICIAN_TABS, ClinicianNavigator } from './clinician-navigator';
import { collectFeatureEntries } from './features';
import { StackNavigator } from './navigators';
import { PATIENT_SCREENS, PATIENT_TABS, PatientNavigator } from './patient-navigator';
import { ROUTES } from './routes';

const AUTH_SCREENS = collectFeatureEntries('authScreens');

function AuthNavigator() {
  return <StackNavigator initialRouteName={ROUTES.signIn} screens={AUTH_SCREENS} />;
}

function mapPaths(screens) {
  return Object.fromEntries(screens.filter(({ path }) => path !== undefined).map(({ name, path }) => [name, path]));
}

function buildLinking(screens, tabs) {
  const config = {
    initialRouteName: ROUTES.tabs,
    screens: { ...mapPaths(screens), [ROUTES.tabs]: { screens: mapPaths(tabs) } },
  };

  return { config, prefixes: ['nearwell://'] };
}

const NAVIGATION_BY_ROLE = {
  clinician: { linking: buildLinking(CLINICIAN_SCREENS, CLINICIAN_TABS), Navigator: ClinicianNavigator },
  patient: { linking: buildLinking(PATIENT_SCREENS, PATIENT_TABS), Navigator: PatientNavigator },
  // Without linking the address stays as it was requested, and opens after sign-in.
  signedOut: { Navigator: AuthNavigator },
};

// A tab's title or a history entry never names a patient.
const DOCUMENT_TITLE = { formatter: () => t('common.appName') };

export function RootNavigator() {
  const { hasDeepLinks = true } = useServices();
  const { linking, Navigator } = NAVIGATION_BY_ROLE[useUser()?.role ?? 'signedOut'];

  return (
    <NavigationContainer
      documentTitle={DOCUMENT_TITLE}
      linking={hasDeepLinks ? linking : undefined}
      theme={navigationTheme}
    >
      <Navigator />
    </NavigationContainer>
  );
}
