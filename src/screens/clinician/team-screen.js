import { Screen } from '../../components';
import { t } from '../../i18n';

export function TeamScreen() {
  return <Screen isTab title={t('navigation.team')} />;
}
