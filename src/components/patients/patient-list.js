import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { EmptyState, Icon, PagedList, PatientName, Row, Touchable } from '..';
import { parseDate } from '../../domain/parse-date';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useListPatientsInfiniteQuery } from '../../store/api/patient-api';
import { spacing } from '../../theme';
import { UserAccessActions } from './user-access-actions';
import { UserStatusChip } from './user-status-chip';

const SEARCH_DELAY_MS = 150;

function PatientRow({ patient }) {
  const navigation = useNavigation();
  const { isCramped } = useLayout();

  return (
    <>
      <Touchable
        style={styles.row}
        onPress={() => navigation.navigate(ROUTES.patientDetail, { patientId: patient.id })}
      >
        <Row fill wrap gap="sm">
          <PatientName patient={patient} style={styles.name} />
          <UserStatusChip user={patient} />
        </Row>
        <Icon color="outline" name="chevron-right" />
      </Touchable>
      {patient.status === 'invited' ? (
        <Row
          wrap
          aria-label={patient.displayName}
          gap="sm"
          role="group"
          style={[styles.actions, !isCramped && styles.indentedActions]}
        >
          <UserAccessActions user={patient} />
        </Row>
      ) : null}
    </>
  );
}

const renderPatient = (patient) => <PatientRow patient={patient} />;

/** The patients that match `searchText`: a name, a typed date of birth or an identifier. */
export function PatientList({ header, searchText, status }) {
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

  return <PagedList empty={empty} header={header} query={query} renderItem={renderPatient} />;
}

const styles = StyleSheet.create({
  actions: { paddingBottom: spacing.md },
  indentedActions: { paddingLeft: 56 },
  name: { flexBasis: 260, flexGrow: 1, flexShrink: 1 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
});
