import { FlatList, StyleSheet } from 'react-native';

import { useRefreshControl } from '../../hooks/use-refresh-control';
import { t } from '../../i18n';
import { Card, Divider } from '../card';
import { EmptyState } from '../states';
import { VisitRow } from './visit-row';

export function VisitList({ visits }) {
  const refreshControl = useRefreshControl();

  return (
    <Card style={styles.card}>
      {visits.length === 0 ? (
        <EmptyState icon="video-outline" message={t('call.clinic.emptyMessage')} title={t('call.clinic.emptyTitle')} />
      ) : (
        <FlatList
          data={visits}
          initialNumToRender={16}
          ItemSeparatorComponent={Divider}
          refreshControl={refreshControl}
          renderItem={({ item }) => <VisitRow visit={item} />}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, paddingVertical: 0 },
});
