import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Stack } from '../components';
import { CallProvider } from '../components/call/call-provider';
import { useLayout } from '../hooks/use-layout';
import { useUser } from '../hooks/use-user';
import { t } from '../i18n';
import { ClinicScreen } from '../screens/clinician/clinic-screen';
import { ClinicianSettingsScreen } from '../screens/clinician/clinician-settings-screen';
import { LibraryScreen } from '../screens/clinician/library-screen';
import { PatientsScreen } from '../screens/clinician/patients-screen';
import { TeamScreen } from '../screens/clinician/team-screen';
import { WorklistScreen } from '../screens/clinician/worklist-screen';
import { collectFeatureEntries, FeatureComponents } from './features';
import { NavigationRail } from './navigation-rail';
import { StackNavigator, TabNavigator } from './navigators';
import { ROUTES } from './routes';

export const CLINICIAN_TABS = [
  { component: WorklistScreen, icon: 'bell-outline', name: ROUTES.worklist, path: '', title: t('navigation.worklist') },
  {
    component: PatientsScreen,
    icon: 'account-multiple-outline',
    name: ROUTES.patients,
    path: 'patients',
    title: t('navigation.patients'),
  },
  {
    component: ClinicScreen,
    icon: 'video-outline',
    name: ROUTES.clinic,
    path: 'clinic',
    title: t('navigation.clinic'),
  },
  {
    component: LibraryScreen,
    icon: 'bookshelf',
    name: ROUTES.library,
    path: 'library',
    title: t('navigation.library'),
  },
  {
    component: TeamScreen,
    icon: 'account-group-outline',
    isForAdmins: true,
    name: ROUTES.team,
    path: 'team',
    title: t('navigation.team'),
  },
  {
    component: ClinicianSettingsScreen,
    icon: 'cog-outline',
    name: ROUTES.settings,
    path: 'settings',
    title: t('navigation.settings'),
  },
];

function useAllowedTabs() {
  const { isAdmin } = useUser();

  return CLINICIAN_TABS.filter((tab) => isAdmin || !tab.isForAdmins);
}

// The rail replaces the tab bar, because it stays visible beside the stack's other screens.
function ClinicianTabs() {
  return <TabNavigator backBehavior="fullHistory" tabBar={() => null} tabs={useAllowedTabs()} />;
}

export const CLINICIAN_SCREENS = [
  { component: ClinicianTabs, name: ROUTES.tabs },
  ...collectFeatureEntries('clinicianScreens'),
];

function ClinicianLayout({ children, navigation, state }) {
  const { isPhoneWidth } = useLayout();
  const insets = useSafeAreaInsets();

  return (
    <Stack fill style={{ flexDirection: isPhoneWidth ? 'column-reverse' : 'row' }}>
      <NavigationRail navigation={navigation} screens={CLINICIAN_SCREENS} state={state} tabs={useAllowedTabs()} />
      <Stack fill role="main">
        <SafeAreaInsetsContext value={isPhoneWidth ? { ...insets, bottom: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext>
        <FeatureComponents entryName="clinicianComponents" navigation={navigation} state={state} />
      </Stack>
    </Stack>
  );
}

export function ClinicianNavigator() {
  return (
    <CallProvider>
      <StackNavigator layout={(props) => <ClinicianLayout {...props} />} screens={CLINICIAN_SCREENS} />
    </CallProvider>
  );
}
