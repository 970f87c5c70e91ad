import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { EmptyState, Icon, PagedList, PatientName, Touchable } from '..';
import { parseDate } from '../../domain/parse-date';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useListPatientsInfiniteQuery } from '../../store/api/patient-api';
import { spacing } from '../../theme';
import { UserStatusChip } from './user-status-chip';

const SEARCH_DELAY_MS = 150;

/** The patients that match `searchText`: a name, a typed date of birth or an identifier. */
export function PatientList({ header, searchText, status }) {
  const navigation = useNavigation();
  const text = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const query = useListPatientsInfiniteQuery({ search: parseDate(text).date ?? (text || undefined), status });
  const empty =
    text || status ? (
      <EmptyState
        icon="account-search-outline"
        message={t(text ? 'patients.noMatchMessage' : 'patients.noStatusMatchMessage')}
        title={t('patients.noMatchTitle')}
      />
    ) : (
      <EmptyState
        icon="account-multiple-outline"
        message={t('patients.emptyMessage')}
        title={t('patients.emptyTitle')}
      />
    );

  const renderPatient = (patient) => (
    <Touchable style={styles.row} onPress={() => navigation.navigate(ROUTES.patientDetail, { patientId: patient.id })}>
      <PatientName patient={patient} style={styles.name} />
      <UserStatusChip user={patient} />
      <Icon color="outline" name="chevron-right" />
    </Touchable>
  );

  return <PagedList empty={empty} header={header} query={query} renderItem={renderPatient} />;
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
});
