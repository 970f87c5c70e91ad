import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { CardList, ListRow } from '..';
import { useUnreadLetterCount } from '../../hooks/use-unread-letter-count';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { selectLetters } from '../../store/letters-slice';

function describeInbox({ isLoaded, items }, unreadCount) {
  if (!isLoaded) {
    return t('letters.card.notLoaded');
  }
  if (unreadCount > 0) {
    return t('letters.card.unread', { count: unreadCount });
  }
  return t(items.length > 0 ? 'letters.card.allRead' : 'letters.emptyTitle');
}

/** Home's card with the unread count. */
export function LettersCard() {
  const navigation = useNavigation();
  const inbox = useSelector(selectLetters);
  const unreadCount = useUnreadLetterCount();

  return (
    <CardList>
      <ListRow
        icon="email-outline"
        subtitle={describeInbox(inbox, unreadCount)}
        title={t('letters.title')}
        onPress={() => navigation.navigate(ROUTES.letters)}
      />
    </CardList>
  );
}
