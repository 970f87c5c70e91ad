import { useState } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';

import { colors } from '../../theme';
import { FeedbackProvider } from '../feedback-provider';
import { LockHelp } from './lock-help';
import { UnlockPanel } from './unlock-panel';

export function LockOverlay() {
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const closeHelp = () => setIsHelpOpen(false);

  // The app's own dialogs are hidden with its screens, so the overlay hosts its own.
  const content = (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <FeedbackProvider>
        {isHelpOpen ? <LockHelp onClose={closeHelp} /> : null}
        <View style={isHelpOpen ? styles.coveredPanel : styles.panel}>
          <UnlockPanel onOpenHelp={() => setIsHelpOpen(true)} />
        </View>
      </FeedbackProvider>
    </View>
  );

  // An Android modal is a window of its own, so the back button and a hardware keyboard cannot reach what is behind it.
  // An iOS modal would fail to appear while a picker or share sheet is open.
  return Platform.OS === 'android' ? (
    <Modal
      navigationBarTranslucent
      statusBarTranslucent
      testID="lock-modal"
      onRequestClose={isHelpOpen ? closeHelp : BackHandler.exitApp}
    >
      {content}
    </Modal>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  coveredPanel: { display: 'none' },
  overlay: { backgroundColor: colors.background },
  panel: { flex: 1 },
});
