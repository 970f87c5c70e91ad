import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatDay } from '../../domain/dates';
import { getFirstName } from '../../domain/people';
import { useLayout } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { useRecoverySummary } from '../../hooks/use-recovery-summary';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { openTab, ROUTES } from '../../navigation/routes';
import { colors, radii, sizes, spacing } from '../../theme';
import { Row, Stack } from '../layout';
import { Logo } from '../logo';
import { ProgressRing } from '../progress';
import { HelpButton } from '../screen-header';
import { Text } from '../text';
import { Touchable } from '../touchable';

function getPartOfDay(now) {
  const hour = new Date(now).getHours();

  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

/** The fixed part of Home's header. */
export function HomeBar() {
  const insets = useSafeAreaInsets();

  return (
    <Row gap="sm" style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
      <Logo />
      <Text color="onPrimary" style={styles.appName} variant="strong">
        {t('common.appName')}
      </Text>
      <HelpButton />
    </Row>
  );
}

/** The part that scrolls away, so that large text leaves room for the tasks. */
export function HomeGreeting() {
  const navigation = useNavigation();
  const now = useNow();
  const { hasLargeText, isCramped } = useLayout();
  const Container = hasLargeText ? Stack : Row;
  const { displayName } = useUser();
  const recovery = useRecoverySummary();

  return (
    <View style={styles.greeting}>
      <Container align={hasLargeText ? 'flex-start' : 'center'} gap="md" style={styles.greetingContent}>
        <Stack fill={!hasLargeText} gap="xs" style={styles.greetingText}>
          <Text color="onPrimarySecondary" variant="detail">
            {formatDay(now, now)}
          </Text>
          <Text color="onPrimary" headingLevel={1} variant={isCramped ? 'question' : 'title'}>
            {t(`home.greetings.${getPartOfDay(now)}`, { name: getFirstName(displayName) })}
          </Text>
          {recovery ? (
            <Text color="onPrimarySecondary" variant="detail">
              {recovery.caption}
            </Text>
          ) : null}
        </Stack>
        {recovery ? (
          <Touchable
            aria-label={t('home.openRecovery', { percentage: recovery.percentage })}
            onPress={() => openTab(navigation, ROUTES.recovery)}
          >
            <ProgressRing isInverse label={t('home.recoveryProgress')} percentage={recovery.percentage} />
          </Touchable>
        ) : null}
      </Container>
    </View>
  );
}

const styles = StyleSheet.create({
  appName: { flex: 1 },
  bar: { backgroundColor: colors.primary, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  greeting: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
  },
  greetingContent: {
    maxWidth: sizes.formWidth,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.lg,
    width: '100%',
  },
  greetingText: { maxWidth: '100%' },
});
