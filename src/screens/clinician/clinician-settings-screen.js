import { Row, Screen, SectionHeading, Stack } from '../../components';
import { AboutSection } from '../../components/settings/about-section';
import { ProfileCard } from '../../components/settings/profile-card';
import { SecuritySection } from '../../components/settings/security-section';
import { SignOutButton } from '../../components/settings/sign-out-button';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';

export function ClinicianSettingsScreen() {
  const { isWide } = useLayout();
  const Columns = isWide ? Row : Stack;

  return (
    <Screen isTab actions={<SignOutButton isCompact />} title={t('navigation.settings')}>
      <Columns align="stretch" gap="xl">
        <Stack fill={isWide} gap="md">
          <SectionHeading title={t('settings.profile.title')} />
          <ProfileCard />
        </Stack>
        <Stack fill={isWide} gap="md">
          <SecuritySection />
          <AboutSection hasHelp />
        </Stack>
      </Columns>
    </Screen>
  );
}
