import { useNavigation } from '@react-navigation/native';

import { CardList, ListRow } from '..';
import { useAssignedResources } from '../../hooks/use-self-management';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';

/** Home's card for the guides that the patient has not opened. Renders nothing when there are none. */
export function NewGuidesCard() {
  const navigation = useNavigation();
  const count = useAssignedResources().items.filter(({ openedAt }) => !openedAt).length;

  return count > 0 ? (
    <CardList>
      <ListRow
        icon="book-open-outline"
        subtitle={t('resources.newCount', { count })}
        title={t('selfManagement.sections.guides')}
        onPress={() => navigation.navigate(ROUTES.selfManagement, { section: 'guides' })}
      />
    </CardList>
  ) : null;
}
