import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, Screen, SearchField, SegmentedControl } from '../../components';
import { PatientList } from '../../components/patients/patient-list';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../theme';

const FILTERS = ['all', 'active', 'invited', 'revoked'].map((value) => ({
  label: t(`patients.filters.${value}`),
  value,
}));

export function PatientsScreen({ navigation }) {
  const { gutter } = useLayout();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState('all');
  const inviteButton = (
    <Button
      isCompact
      icon="plus"
      label={t('patients.invite')}
      onPress={() => navigation.navigate(ROUTES.invitePatient)}
    />
  );

  return (
    <Screen isTab actions={inviteButton} isScrollable={false} title={t('navigation.patients')}>
      <Row wrap gap="md" style={[styles.filters, { marginHorizontal: gutter }]}>
        <SearchField
          label={t('patients.searchLabel')}
          style={styles.search}
          value={searchText}
          onChangeText={setSearchText}
        />
        <SegmentedControl
          fitsContent
          label={t('patients.statusFilter')}
          options={FILTERS}
          value={filter}
          onChange={setFilter}
        />
      </Row>
      <PatientList searchText={searchText} status={filter === 'all' ? undefined : filter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { marginBottom: spacing.lg },
  search: { flexGrow: 1 },
});
