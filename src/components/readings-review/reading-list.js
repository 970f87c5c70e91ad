import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, PagedList, QueryState, Row, Text } from '..';
import { partitionReadings } from '../../domain/reading-review';
import { t } from '../../i18n';
import { useListReadingsInfiniteQuery, useListReadingsInRangeQuery } from '../../store/api/monitoring-api';
import { sizes } from '../../theme';
import { ReadingDialogs } from './reading-dialogs';
import { ReadingRow } from './reading-row';

// The review dialog lists every reading that it will mark.
const MAX_REVIEW_COUNT = 100;

function buildRows({ flags, otherReadings }) {
  const sections = [
    { id: 'flags', isUrgent: true, readings: flags, title: t('readingsReview.list.flags', { count: flags.length }) },
    {
      id: 'history',
      readings: otherReadings,
      title: t(`readingsReview.list.${flags.length > 0 ? 'otherReadings' : 'readings'}`),
    },
  ];

  return sections.flatMap((section) => (section.readings.length > 0 ? [section, ...section.readings] : []));
}

function SectionRow({ onReview, section: { isUrgent, readings, title } }) {
  const unreviewedReadings = readings.filter(({ reviewedAt }) => !reviewedAt);
  const labelKey = unreviewedReadings.length > MAX_REVIEW_COUNT ? 'reviewFirst' : 'reviewAll';
  const label = t(`readingsReview.list.${labelKey}`, { count: MAX_REVIEW_COUNT });

  return (
    <Row wrap gap="sm" justify="space-between" style={styles.section}>
      <Text color={isUrgent ? 'warning' : 'textSecondary'} headingLevel={3} variant="label">
        {title}
      </Text>
      {unreviewedReadings.length > 1 ? (
        <Button
          isCompact
          accessibilityLabel={`${label}: ${title}`}
          icon="check-all"
          label={label}
          variant="link"
          onPress={() => onReview(unreviewedReadings.slice(0, MAX_REVIEW_COUNT))}
        />
      ) : null}
    </Row>
  );
}

/** Every unreviewed flag of the measure, however long ago it was taken, and then its paged history. */
export function ReadingList({ assignment, header, patient }) {
  const filter = { assignmentId: assignment.id, patientId: patient.id };
  const historyQuery = useListReadingsInfiniteQuery(filter);
  const flagQuery = useListReadingsInRangeQuery({ ...filter, needsReview: true });
  const [dialog, setDialog] = useState(null);
  const pages = historyQuery.currentData?.pages;
  const unreviewedFlags = flagQuery.currentData?.items;
  // The history alone would look as if there were nothing to review.
  const rows = useMemo(() => {
    const history = pages?.flatMap((page) => page.items);

    return history && unreviewedFlags ? buildRows(partitionReadings(history, unreviewedFlags)) : [];
  }, [pages, unreviewedFlags]);

  // When both requests fail, the list shows one notice, whose Retry repeats both.
  const listQuery = { ...historyQuery, refetch: () => Promise.all([historyQuery.refetch(), flagQuery.refetch()]) };

  const renderRow = (row) =>
    row.readings ? (
      <SectionRow section={row} onReview={(readings) => setDialog({ assignment, name: 'review', readings })} />
    ) : (
      <ReadingRow assignment={assignment} reading={row} onOpenDialog={setDialog} />
    );
  const empty = (
    <QueryState query={flagQuery}>
      <EmptyState
        icon="clipboard-pulse-outline"
        message={assignment.active ? t('readingsReview.noReadingsMessage') : null}
        title={t('readingsReview.noReadings')}
      />
    </QueryState>
  );
  const listHeader = (
    <>
      {header}
      {rows.length > 0 && !historyQuery.isError ? <QueryState query={flagQuery} /> : null}
    </>
  );

  return (
    <>
      <PagedList
        empty={empty}
        header={listHeader}
        isInset={false}
        items={rows}
        query={listQuery}
        renderItem={renderRow}
      />
      {dialog ? <ReadingDialogs dialog={dialog} patient={patient} onChange={setDialog} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  section: { alignContent: 'center', minHeight: sizes.touchTarget },
});
