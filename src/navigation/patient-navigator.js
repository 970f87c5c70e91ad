import { OfflineBanner } from '../components/offline-banner';
import { useRecoverySummary } from '../hooks/use-recovery-summary';
import { t } from '../i18n';
import { AppointmentsScreen } from '../screens/patient/appointments-screen';
import { HomeScreen } from '../screens/patient/home-screen';
import { MonitoringScreen } from '../screens/patient/monitoring-screen';
import { MoreScreen } from '../screens/patient/more-screen';
import { RecoveryScreen } from '../screens/patient/recovery-screen';
import { collectFeatureEntries, FeatureComponents } from './features';
import { StackNavigator, TabNavigator } from './navigators';
import { ROUTES } from './routes';
import { TabBar } from './tab-bar';

export const PATIENT_TABS = [
  { component: HomeScreen, icon: 'home', name: ROUTES.home, path: '', title: t('navigation.home') },
  {
    component: MonitoringScreen,
    icon: 'heart-pulse',
    name: ROUTES.monitoring,
    path: 'monitoring',
    title: t('navigation.monitoring'),
  },
  { component: RecoveryScreen, icon: 'walk', name: ROUTES.recovery, path: 'recovery', title: t('navigation.recovery') },
  {
    component: AppointmentsScreen,
    icon: 'calendar',
    name: ROUTES.appointments,
    path: 'appointments',
    title: t('navigation.appointments'),
  },
  { component: MoreScreen, icon: 'dots-horizontal', name: ROUTES.more, path: 'more', title: t('navigation.more') },
];

function PatientTabs() {
  const hasRecoveryPlan = useRecoverySummary() !== null;
  const tabs = PATIENT_TABS.filter((tab) => tab.name !== ROUTES.recovery || hasRecoveryPlan);

  return <TabNavigator tabBar={(props) => <TabBar {...props} />} tabs={tabs} />;
}

export const PATIENT_SCREENS = [
  { component: PatientTabs, name: ROUTES.tabs },
  ...collectFeatureEntries('patientScreens'),
];

function renderLayout({ children, navigation, state }) {
  return (
    <>
      {children}
      <FeatureComponents entryName="patientComponents" navigation={navigation} state={state} />
    </>
  );
}

export function PatientNavigator() {
  return (
    <OfflineBanner>
      <StackNavigator layout={renderLayout} screens={PATIENT_SCREENS} />
    </OfflineBanner>
  );
}
