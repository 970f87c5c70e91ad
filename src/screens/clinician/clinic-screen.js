import { Screen } from '../../components';
import { t } from '../../i18n';

export function ClinicScreen() {
  return <Screen isTab title={t('navigation.clinic')} />;
}
