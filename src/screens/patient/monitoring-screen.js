import { Screen } from '../../components';
import { t } from '../../i18n';

export function MonitoringScreen() {
  return <Screen isTab title={t('navigation.monitoring')} />;
}
