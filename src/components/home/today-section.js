import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';

import { isConnectionError } from '../../errors/request-error';
import { useQuestionnaireTasks } from '../../hooks/use-questionnaire-tasks';
import { useReadingTasks } from '../../hooks/use-reading-tasks';
import { t } from '../../i18n';
import { openTab, ROUTES } from '../../navigation/routes';
import { colors } from '../../theme';
import { Button } from '../button';
import { CardList } from '../card';
import { ListRow, SectionHeading } from '../list-row';
import { RefreshErrorNotice } from '../states';
import { Text } from '../text';

function TaskRow({ task: { actionLabel, icon, route, subtitle, title } }) {
  const navigation = useNavigation();
  const action = (
    <Button
      isCompact
      accessibilityLabel={`${actionLabel} ${title}`}
      label={actionLabel}
      variant="tonal"
      onPress={() => navigation.navigate(route.name, route.params)}
    />
  );

  return <ListRow icon={icon} subtitle={subtitle} title={title} trailing={action} />;
}

function UnloadedTasksRow({ sources }) {
  const failedQueries = sources.map(({ query }) => query).filter((query) => query.isError);

  if (failedQueries.length === 0) {
    const spinner = <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;

    return <ListRow leading={spinner} title={t('home.loadingTasks')} titleColor="textSecondary" titleVariant="body" />;
  }

  const isOffline = isConnectionError(failedQueries[0].error);
  const refetchQueries = () => failedQueries.forEach((query) => query.refetch());

  return (
    <ListRow
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      subtitle={t(isOffline ? 'common.errors.connectionMessage' : 'home.tasksMayBeMissing')}
      title={t('home.tasksFailed')}
      tone="neutral"
      trailing={<Button isCompact label={t('common.retry')} variant="tonal" onPress={refetchQueries} />}
    />
  );
}

function NoTasksRow({ readings: { hasMeasures, isDueAtNoon } }) {
  const navigation = useNavigation();

  return hasMeasures ? (
    <ListRow
      icon="check"
      subtitle={t(isDueAtNoon ? 'home.dueAtNoon' : 'home.nothingElseDue')}
      title={t('home.upToDate')}
      tone="success"
    />
  ) : (
    <ListRow
      icon="heart-pulse"
      subtitle={t('monitoring.noMeasures')}
      title={t('monitoring.noReadings')}
      onPress={() => openTab(navigation, ROUTES.monitoring)}
    />
  );
}

/** Due readings and questionnaires. It reports "nothing to do" only when both have loaded. */
export function TodaySection() {
  const readings = useReadingTasks();
  const sources = [readings, useQuestionnaireTasks()];
  const tasks = sources.flatMap((source) => source.tasks);
  const unloadedSources = sources.filter(({ isLoaded }) => !isLoaded);
  const isComplete = unloadedSources.length === 0;
  const taskCount = <Text variant="detail">{t('home.taskCount', { count: tasks.length })}</Text>;

  return (
    <>
      <SectionHeading title={t('common.today')} trailing={isComplete && tasks.length > 0 ? taskCount : null} />
      {isComplete ? <RefreshErrorNotice query={sources.find(({ query }) => query.isError)?.query} /> : null}
      <CardList>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {isComplete ? null : <UnloadedTasksRow sources={unloadedSources} />}
        {isComplete && tasks.length === 0 ? <NoTasksRow readings={readings} /> : null}
      </CardList>
    </>
  );
}
