import { useState } from 'react';

import { Button, Screen, SearchField } from '../../components';
import { PatientList } from '../../components/patients/patient-list';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';

export function PatientsScreen({ navigation }) {
  const [searchText, setSearchText] = useState('');
  const actions = (
    <>
      <SearchField label={t('patients.searchLabel')} value={searchText} onChangeText={setSearchText} />
      <Button
        isCompact
        icon="plus"
        label={t('patients.invite')}
        onPress={() => navigation.navigate(ROUTES.invitePatient)}
      />
    </>
  );

  return (
    <Screen isTab actions={actions} isScrollable={false} title={t('navigation.patients')}>
      <PatientList searchText={searchText} />
    </Screen>
  );
}
