import { NavigationContainer } from '@react-navigation/native';

import { Screen } from '..';
import { t } from '../../i18n';
import { HelpContent } from '../settings/help-content';

export function LockHelp({ onClose }) {
  // The header's buttons need a navigation context, and the overlay is outside the app's.
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Screen bodyProps={{ canRefresh: false }} hasHelp={false} title={t('common.help')} onBack={onClose}>
        <HelpContent />
      </Screen>
    </NavigationContainer>
  );
}
