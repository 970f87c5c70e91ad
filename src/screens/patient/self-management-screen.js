import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, QueryState, Screen, ScrollBody, SegmentedControl } from '../../components';
import { GuideList } from '../../components/resources/guide-list';
import { DiaryList } from '../../components/self-management/diary-list';
import { GoalList } from '../../components/self-management/goal-list';
import { useGoals } from '../../hooks/use-self-management';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { sizes, spacing } from '../../theme';

function OwnGoals() {
  const { isLoaded, items, query } = useGoals();

  return (
    <ScrollBody>
      <QueryState hasData={isLoaded} query={query}>
        {items.length > 0 ? (
          <GoalList goals={items} />
        ) : (
          <EmptyState
            icon="flag-outline"
            message={t('selfManagement.goals.emptyMessage')}
            title={t('selfManagement.goals.emptyTitle')}
          />
        )}
      </QueryState>
    </ScrollBody>
  );
}

function OwnDiary() {
  return <DiaryList patientId={useUser().id} />;
}

const SECTIONS = [
  { Content: GuideList, value: 'guides' },
  { addLabel: t('selfManagement.goals.add'), addRoute: ROUTES.goalForm, Content: OwnGoals, value: 'goals' },
  { addLabel: t('selfManagement.diary.add'), addRoute: ROUTES.diaryEntryForm, Content: OwnDiary, value: 'diary' },
].map((section) => ({ ...section, label: t(`selfManagement.sections.${section.value}`) }));

export function SelfManagementScreen({ navigation, route: { params } }) {
  const { addLabel, addRoute, Content, value } =
    SECTIONS.find((section) => section.value === params?.section) ?? SECTIONS[0];

  return (
    <Screen
      footer={addRoute ? <Button icon="plus" label={addLabel} onPress={() => navigation.navigate(addRoute)} /> : null}
      isScrollable={false}
      title={t('navigation.selfManagement')}
    >
      <View style={styles.sections}>
        <SegmentedControl
          label={t('navigation.selfManagement')}
          options={SECTIONS}
          value={value}
          onChange={(section) => navigation.setParams({ section })}
        />
      </View>
      <Content />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {
    alignSelf: 'center',
    maxWidth: sizes.formWidth,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    width: '100%',
  },
});
