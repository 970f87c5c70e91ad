import { Screen } from '../../components';
import { t } from '../../i18n';

export function HomeScreen() {
  return <Screen isTab title={t('navigation.home')} />;
}
