import { StyleSheet } from 'react-native';

import { Screen, Stack } from '../../components';
import { AboutSection } from '../../components/settings/about-section';
import { HelpContent } from '../../components/settings/help-content';
import { t } from '../../i18n';
import { sizes } from '../../theme';

export function HelpScreen() {
  return (
    <Screen bodyProps={{ canRefresh: false }} hasHelp={false} title={t('common.help')}>
      <Stack gap="md" style={styles.column}>
        <HelpContent />
        <AboutSection />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { maxWidth: sizes.formWidth } });
