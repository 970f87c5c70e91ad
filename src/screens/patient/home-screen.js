import { ScrollView, StyleSheet } from 'react-native';

import { Screen, Stack } from '../../components';
import { NextAppointmentSection } from '../../components/appointments/next-appointment-section';
import { HomeBar, HomeGreeting } from '../../components/home/home-header';
import { TodaySection } from '../../components/home/today-section';
import { WaitingReadingsNotice } from '../../components/home/waiting-readings-notice';
import { LettersCard } from '../../components/letters/letters-card';
import { UnseenFlagNotices } from '../../components/monitoring/unseen-flag-notices';
import { GoalsCard } from '../../components/self-management/goals-card';
import { NotSentNotice } from '../../components/sync/not-sent-notice';
import { useRefreshControl } from '../../hooks/use-refresh-control';
import { sizes, spacing } from '../../theme';

export function HomeScreen() {
  const refreshControl = useRefreshControl();

  return (
    <Screen isTab header={<HomeBar />} isScrollable={false}>
      <ScrollView refreshControl={refreshControl} tabIndex={0}>
        <HomeGreeting />
        <Stack gap="md" style={styles.content}>
          <UnseenFlagNotices />
          <NotSentNotice />
          <WaitingReadingsNotice />
          <TodaySection />
          <NextAppointmentSection />
          <LettersCard />
          <GoalsCard />
        </Stack>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', maxWidth: sizes.formWidth, padding: spacing.lg, width: '100%' },
});
