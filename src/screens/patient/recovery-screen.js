import { Screen } from '../../components';
import { t } from '../../i18n';

export function RecoveryScreen() {
  return <Screen isTab title={t('navigation.recovery')} />;
}
