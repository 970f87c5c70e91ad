import { Screen } from '../../components';
import { t } from '../../i18n';

export function WorklistScreen() {
  return <Screen isTab title={t('navigation.worklist')} />;
}
