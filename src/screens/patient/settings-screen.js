import { CardList, ListRow, Screen, SectionHeading } from '../../components';
import { AboutSection } from '../../components/settings/about-section';
import { NotificationSection } from '../../components/settings/notification-section';
import { ProfileCard } from '../../components/settings/profile-card';
import { SecuritySection } from '../../components/settings/security-section';
import { SignOutButton } from '../../components/settings/sign-out-button';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';

export function SettingsScreen({ navigation }) {
  return (
    <Screen title={t('navigation.settings')}>
      <ProfileCard />
      <NotificationSection />
      <SecuritySection />
      <SectionHeading title={t('settings.sections.record')} />
      <CardList>
        <ListRow
          icon="eye-outline"
          title={t('settings.accessLog')}
          onPress={() => navigation.navigate(ROUTES.accessLog)}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t('settings.exportReadings')}
          onPress={() => navigation.navigate(ROUTES.exportReadings)}
        />
      </CardList>
      <AboutSection />
      <SignOutButton />
    </Screen>
  );
}
