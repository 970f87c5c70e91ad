import { StyleSheet, View } from 'react-native';

import { Screen, Stack, TabStrip } from '../../components';
import { questionnaireLibraryTab } from '../../components/questionnaires/questionnaire-library-tab';
import { recoveryLibraryTab } from '../../components/recovery/recovery-library-tab';
import { resourceLibraryTab } from '../../components/resources/resource-library-tab';
import { TeamSelector, useTeam } from '../../components/team/team-selector';
import { useLayout } from '../../hooks/use-layout';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { spacing } from '../../theme';

// A tab has `Content`, which fills the body and scrolls itself, and `Action` for admins. Both receive `teamId`.
const TABS = [
  { label: t('navigation.resources'), value: 'resources', ...resourceLibraryTab },
  { label: t('navigation.questionnaires'), value: 'questionnaires', ...questionnaireLibraryTab },
  { label: t('navigation.recoveryTemplates'), value: 'recovery-plans', ...recoveryLibraryTab },
];

export function LibraryScreen({ navigation, route: { params } }) {
  const { gutter } = useLayout();
  const { isAdmin } = useUser();
  const tab = TABS.find(({ value }) => value === params?.tab) ?? TABS[0];
  const team = useTeam(params?.teamId);

  return (
    <Screen
      isTab
      actions={isAdmin ? <tab.Action teamId={team.id} /> : null}
      isScrollable={false}
      title={t('navigation.library')}
    >
      <Stack gap="md" style={[styles.tabs, { marginHorizontal: gutter }]}>
        <TeamSelector teamId={team.id} onChange={(teamId) => navigation.setParams({ teamId })} />
        <TabStrip
          label={t('navigation.library')}
          options={TABS}
          value={tab.value}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      </Stack>
      <View key={team.id} style={styles.content}>
        <tab.Content teamId={team.id} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  tabs: { marginBottom: spacing.lg },
});
