import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, Icon, Logo, Row, Stack, Text, Touchable } from '../components';
import { useLayout } from '../hooks/use-layout';
import { useUser } from '../hooks/use-user';
import { useWaitingPatientCount } from '../hooks/use-waiting-patient-count';
import { useWorklistCount } from '../hooks/use-worklist-count';
import { t } from '../i18n';
import { colors, radii, sizes, spacing } from '../theme';
import { openTab, ROUTES } from './routes';

const EXPANDED_WIDTH = 208;

/** The tab whose address the top screen's address extends, or else the tab under the stack. */
function getActiveTabName({ routes }, tabs, screens) {
  const { path = '' } = screens.find(({ name }) => name === routes.at(-1).name);
  const parentTab = tabs.find((tab) => path.startsWith(`${tab.path}/`));

  return parentTab?.name ?? getFocusedRouteNameFromRoute(routes[0]) ?? ROUTES.worklist;
}

function RailItem({ count, isActive, isExpanded, onPress, tab: { icon, title } }) {
  const color = isActive ? 'rail' : 'onPrimarySecondary';

  return (
    <Touchable
      aria-current={isActive ? 'page' : undefined}
      aria-label={count > 0 ? t('common.itemCount', { count, label: title }) : title}
      role="link"
      style={[styles.item, isActive && styles.activeItem]}
      onPress={onPress}
    >
      <Icon color={color} name={icon} />
      {isExpanded ? (
        <Text color={color} style={styles.label} variant={isActive ? 'strong' : 'body'}>
          {title}
        </Text>
      ) : null}
      <Badge count={count} style={!isExpanded ? styles.floatingBadge : null} />
    </Touchable>
  );
}

/** At a phone's width it is a bar, for its parent to put below the screen. */
export function NavigationRail({ navigation, screens, state, tabs }) {
  const user = useUser();
  const { fontScale, isPhoneWidth, isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const counts = { [ROUTES.clinic]: useWaitingPatientCount(), [ROUTES.worklist]: useWorklistCount() };
  const activeTabName = getActiveTabName(state, tabs, screens);
  const insetStyle = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingTop: insets.top };
  const items = tabs.map((tab) => (
    <RailItem
      key={tab.name}
      count={counts[tab.name]}
      isActive={tab.name === activeTabName}
      isExpanded={isWide}
      tab={tab}
      onPress={() => openTab(navigation, tab.name)}
    />
  ));

  if (isPhoneWidth) {
    return (
      <View aria-label={t('navigation.main')} role="navigation" style={[styles.rail, { paddingBottom: insets.bottom }]}>
        <Row justify="space-around" style={styles.bar}>
          {items}
        </Row>
      </View>
    );
  }
  return (
    <View aria-label={t('navigation.main')} role="navigation" style={[styles.rail, insetStyle]}>
      <ScrollView contentContainerStyle={[styles.content, isWide && { width: EXPANDED_WIDTH * fontScale }]}>
        <Row gap="sm" style={styles.brand}>
          <Logo />
          {isWide ? (
            <Text color="onPrimary" variant="heading">
              {t('common.appName')}
            </Text>
          ) : null}
        </Row>
        {items}
        {isWide ? (
          <Stack style={styles.account}>
            <Text color="onPrimary" variant="label">
              {user.displayName}
            </Text>
            <Text color="onPrimarySecondary" variant="detail">
              {user.teams.map((team) => team.name).join(', ')}
            </Text>
          </Stack>
        ) : null}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  account: { marginTop: 'auto', padding: spacing.md },
  activeItem: { backgroundColor: colors.surface },
  bar: { paddingVertical: spacing.sm },
  brand: { marginVertical: spacing.sm, minHeight: sizes.touchTarget, paddingHorizontal: 10 },
  content: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  floatingBadge: { position: 'absolute', right: -spacing.sm, top: -spacing.xs },
  item: {
    alignItems: 'center',
    borderRadius: radii.field,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  label: { flex: 1 },
  rail: { backgroundColor: colors.rail },
});
