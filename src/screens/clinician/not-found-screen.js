import { Button, EmptyState, Screen } from '../../components';
import { t } from '../../i18n';
import { openTab, ROUTES } from '../../navigation/routes';

export function NotFoundScreen({ navigation }) {
  return (
    <Screen title={t('navigation.notFound.title')}>
      <EmptyState
        icon="map-marker-question-outline"
        message={t('navigation.notFound.message')}
        title={t('navigation.notFound.heading')}
        tone="neutral"
      >
        <Button label={t('navigation.notFound.action')} onPress={() => openTab(navigation, ROUTES.worklist)} />
      </EmptyState>
    </Screen>
  );
}
