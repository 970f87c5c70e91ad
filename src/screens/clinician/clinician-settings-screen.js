import { Screen } from '../../components';
import { t } from '../../i18n';

export function ClinicianSettingsScreen() {
  return <Screen isTab title={t('navigation.settings')} />;
}
