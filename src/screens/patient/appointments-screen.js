import { Screen } from '../../components';
import { t } from '../../i18n';

export function AppointmentsScreen() {
  return <Screen isTab title={t('navigation.appointments')} />;
}
