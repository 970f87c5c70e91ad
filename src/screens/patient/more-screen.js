import { useSelector } from 'react-redux';

import { Badge, CardList, ListRow, Screen } from '../../components';
import { useQuestionnaireTasks } from '../../hooks/use-questionnaire-tasks';
import { useUnreadLetterCount } from '../../hooks/use-unread-letter-count';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { selectFailedItems } from '../../store/queue-slice';

export function MoreScreen({ navigation }) {
  const { tasks } = useQuestionnaireTasks();
  const unreadLetterCount = useUnreadLetterCount();
  const failedItemCount = useSelector(selectFailedItems).length;

  const renderRow = (route, icon, count) => (
    <ListRow
      hasSmallTrailing
      icon={icon}
      subtitle={t(`navigation.descriptions.${route}`)}
      title={t(`navigation.${route}`)}
      trailing={count > 0 ? <Badge count={count} /> : null}
      onPress={() => navigation.navigate(route)}
    />
  );

  return (
    <Screen isTab title={t('navigation.more')}>
      {failedItemCount > 0 ? (
        <CardList>{renderRow(ROUTES.notSent, 'cloud-alert-outline', failedItemCount)}</CardList>
      ) : null}
      <CardList>
        {renderRow(ROUTES.questionnaires, 'clipboard-text-outline', tasks.length)}
        {renderRow(ROUTES.letters, 'email-outline', unreadLetterCount)}
        {renderRow(ROUTES.selfManagement, 'sprout-outline')}
      </CardList>
      <CardList>
        {renderRow(ROUTES.help, 'help-circle-outline')}
        {renderRow(ROUTES.settings, 'cog-outline')}
      </CardList>
    </Screen>
  );
}
