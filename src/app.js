import { Fragment, useEffect, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';

import { CrashBoundary } from './components/crash-boundary';
import { FeedbackProvider } from './components/feedback-provider';
import { LockGate } from './components/lock/lock-gate';
import { RuntimeContext, useRuntime } from './hooks/use-runtime';
import { UserContext } from './hooks/use-user';
import { RootNavigator } from './navigation/root-navigator';
import { createProtectedRuntime } from './protected-runtime';
import { StartScreen } from './screens/auth/start-screen';
import { selectSession } from './store/session-slice';
import { colors } from './theme';
import { paperTheme } from './theme/library-themes';

function SessionContent() {
  const { appLock } = useRuntime();
  const { status, user } = useSelector(selectSession);
  const Gate = appLock && user ? LockGate : Fragment;

  if (status === 'starting' || status === 'unavailable') {
    return <StartScreen hasFailed={status === 'unavailable'} />;
  }
  // The key discards every screen, dialog and toast of the previous user.
  return (
    <UserContext key={user?.id} value={user}>
      <CrashBoundary>
        <Gate>
          <FeedbackProvider>
            <RootNavigator />
          </FeedbackProvider>
        </Gate>
      </CrashBoundary>
    </UserContext>
  );
}

export function App({ services }) {
  const [runtime] = useState(() => createProtectedRuntime(services));
  const { keyboard } = services;

  useEffect(() => runtime.start(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <SafeAreaProvider>
          <keyboard.Provider>
            <PaperProvider theme={paperTheme}>
              <StatusBar barStyle="light-content" />
              <View style={styles.root}>
                <SessionContent />
              </View>
            </PaperProvider>
          </keyboard.Provider>
        </SafeAreaProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.background, flex: 1 },
});
