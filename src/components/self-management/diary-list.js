import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { EmptyState, Notice, VirtualList } from '..';
import { toCalendarDate } from '../../domain/dates';
import { mergeDiaryEntries } from '../../domain/diary';
import { useLayout } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { useOlderEntries, useRecentDiary } from '../../hooks/use-self-management';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useListOlderDiaryEntriesInfiniteQuery } from '../../store/api/self-management-api';
import { DiaryEntryRow } from './diary-entry-row';
import { OlderEntriesFooter } from './older-entries-footer';
import { SeverityChart } from './severity-chart';

/** The whole diary of `patientId`. The patient can open and change the recent entries, which their phone holds. */
export function DiaryList({ patientId }) {
  const navigation = useNavigation();
  const { isClinician } = useLayout();
  const today = toCalendarDate(useNow());
  const { entries, isLoaded, olderEntriesDate, query, removedIds } = useRecentDiary(patientId);
  const older = useOlderEntries(useListOlderDiaryEntriesInfiniteQuery, { patientId, to: olderEntriesDate });
  const items = useMemo(
    () => mergeDiaryEntries([...older.entries.filter(({ id }) => !removedIds.includes(id)), ...entries]),
    [entries, older.entries, removedIds],
  );

  function renderEntry(entry) {
    const editEntry = () => navigation.navigate(ROUTES.diaryEntryForm, { entryId: entry.id });
    const editProps = !isClinician && entries.includes(entry) ? { maxLineCount: 3, onPress: editEntry } : null;

    return <DiaryEntryRow entry={entry} today={today} {...editProps} />;
  }

  return (
    <VirtualList
      empty={
        <EmptyState
          icon="notebook-outline"
          message={t(`selfManagement.diary.${isClinician ? 'emptyClinicianMessage' : 'emptyMessage'}`)}
          title={t('selfManagement.diary.emptyTitle')}
        />
      }
      footer={older.hasMore ? <OlderEntriesFooter older={older} /> : null}
      hasData={isLoaded}
      header={
        <>
          <Notice message={t(`selfManagement.diary.${isClinician ? 'clinicianNotice' : 'notice'}`)} />
          <SeverityChart entries={entries} today={today} />
        </>
      }
      items={query.error?.kind === 'refusal' ? [] : items}
      query={query}
      renderItem={renderEntry}
      onEndReached={older.error ? undefined : older.loadMore}
    />
  );
}
