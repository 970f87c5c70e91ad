import { StyleSheet, View } from 'react-native';

import { Screen, SegmentedControl, Stack, TabStrip } from '../../components';
import { questionnaireLibraryTab } from '../../components/questionnaires/questionnaire-library-tab';
import { recoveryLibraryTab } from '../../components/recovery/recovery-library-tab';
import { resourceLibraryTab } from '../../components/resources/resource-library-tab';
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
  const { isAdmin, teams } = useUser();
  const tab = TABS.find(({ value }) => value === params?.tab) ?? TABS[0];
  const team = teams.find(({ id }) => id === params?.teamId) ?? teams[0];

  return (
    <Screen
      isTab
      actions={isAdmin ? <tab.Action teamId={team.id} /> : null}
      isScrollable={false}
      title={t('navigation.library')}
    >
      <Stack gap="md" style={[styles.tabs, { marginHorizontal: gutter }]}>
        {teams.length > 1 ? (
          <SegmentedControl
            label={t('navigation.team')}
            options={teams.map(({ id, name }) => ({ label: name, value: id }))}
            value={team.id}
            onChange={(teamId) => navigation.setParams({ teamId })}
          />
        ) : null}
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
