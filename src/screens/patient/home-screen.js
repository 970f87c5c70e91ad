import { StyleSheet } from 'react-native';

import { Screen, Stack } from '../../components';
import { NextAppointmentSection } from '../../components/appointments/next-appointment-section';
import { HomeBar, HomeGreeting } from '../../components/home/home-header';
import { TodaySection } from '../../components/home/today-section';
import { WaitingReadingsNotice } from '../../components/home/waiting-readings-notice';
import { LettersCard } from '../../components/letters/letters-card';
import { UnseenFlagNotices } from '../../components/monitoring/unseen-flag-notices';
import { GoalsCard } from '../../components/self-management/goals-card';
import { NotSentNotice } from '../../components/sync/not-sent-notice';
import { sizes, spacing } from '../../theme';

// Not in the StyleSheet: on the web, the body's inline padding would override a class.
const BODY_STYLE = { gap: 0, maxWidth: '100%', padding: 0 };

export function HomeScreen() {
  return (
    <Screen isTab bodyProps={{ style: BODY_STYLE }} header={<HomeBar />}>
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', maxWidth: sizes.formWidth, padding: spacing.lg, width: '100%' },
});
