import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState, PagedList, Screen, SegmentedControl, Text } from '../../components';
import { AccessLogRow } from '../../components/record-access/access-log-row';
import { useLayout } from '../../hooks/use-layout';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { useListAuditEventsInfiniteQuery } from '../../store/api/audit-api';

const FILTER_OPTIONS = ['careTeam', 'everyone'].map((value) => ({
  label: t(`accessLog.${value}`),
  value,
}));

const renderEntry = (entry) => <AccessLogRow entry={entry} />;

/** The signed-in patient's log, or with `patientId` that of an admin's patient. */
export function AccessLogScreen({ route: { params } }) {
  const user = useUser();
  const { isClinician } = useLayout();
  const [filter, setFilter] = useState('careTeam');
  const query = useListAuditEventsInfiniteQuery({
    excludesPatient: filter === 'careTeam',
    patientId: params?.patientId ?? user.id,
  });
  const header = (
    <>
      {isClinician ? null : <Text variant="detail">{t('accessLog.introduction')}</Text>}
      <SegmentedControl
        fitsContent={isClinician}
        label={t('accessLog.filter')}
        options={FILTER_OPTIONS}
        style={isClinician ? styles.clinicianFilter : null}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  const empty = (
    <EmptyState icon="eye-outline" message={t('accessLog.emptyMessage')} title={t('accessLog.emptyTitle')} />
  );

  return (
    <Screen
      isScrollable={false}
      patientId={params?.patientId}
      title={t(`accessLog.${isClinician ? 'clinicianTitle' : 'patientTitle'}`)}
    >
      <PagedList empty={empty} header={header} query={query} renderItem={renderEntry} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  clinicianFilter: { alignSelf: 'flex-start' },
});
