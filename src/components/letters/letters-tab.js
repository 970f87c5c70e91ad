import { useNavigation } from '@react-navigation/native';

import { Button, EmptyState, ListRow, PagedList } from '..';
import { formatDayAndTime } from '../../domain/dates';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useListLettersInfiniteQuery } from '../../store/api/letter-api';
import { LETTER_KIND_ICONS } from './letter-kinds';
import { LetterStatusChip } from './letter-status-chip';

function WriteLetterButton({ patient }) {
  const navigation = useNavigation();

  return (
    <Button
      icon="pencil-outline"
      label={t('letters.form.title')}
      onPress={() => navigation.navigate(ROUTES.letterForm, { patientId: patient.id })}
    />
  );
}

function SentLetters({ patient }) {
  const navigation = useNavigation();
  const now = useNow();
  const query = useListLettersInfiniteQuery(patient.id);

  const renderLetter = (letter) => (
    <ListRow
      icon={LETTER_KIND_ICONS[letter.kind]}
      subtitle={[t(`letters.kinds.${letter.kind}`), letter.authorName, formatDayAndTime(letter.sentAt, now)].join(
        ' · ',
      )}
      title={letter.title}
      titleColor={letter.withdrawnAt ? 'textSecondary' : 'text'}
      tone={letter.withdrawnAt ? 'neutral' : 'primary'}
      trailing={<LetterStatusChip letter={letter} />}
      onPress={() => navigation.navigate(ROUTES.letter, { letterId: letter.id, patientId: patient.id })}
    />
  );

  return (
    <PagedList
      empty={<EmptyState icon="email-outline" message={t('letters.emptyTabMessage')} title={t('letters.emptyTitle')} />}
      query={query}
      renderItem={renderLetter}
    />
  );
}

export const lettersTab = { Action: WriteLetterButton, Content: SentLetters };
