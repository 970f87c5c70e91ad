import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { Screen, SearchField } from '../../components';
import { PatientList } from '../../components/patients/patient-list';
import { Worklist } from '../../components/worklist/worklist';
import { t } from '../../i18n';

export function WorklistScreen() {
  const [searchText, setSearchText] = useState('');
  const actions = <SearchField label={t('patients.searchLabel')} value={searchText} onChangeText={setSearchText} />;

  // A search left behind would hide the worklist on return.
  useFocusEffect(useCallback(() => () => setSearchText(''), []));

  return (
    <Screen isTab actions={actions} isScrollable={false} title={t('navigation.worklist')}>
      {searchText.trim() ? <PatientList searchText={searchText} /> : <Worklist />}
    </Screen>
  );
}
