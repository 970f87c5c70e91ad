import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';

import { FeedbackProvider } from './components/feedback-provider';
import { RuntimeContext } from './hooks/use-runtime';
import { UserContext } from './hooks/use-user';
import { RootNavigator } from './navigation/root-navigator';
import { createRuntime } from './runtime';
import { StartScreen } from './screens/auth/start-screen';
import { selectSession } from './store/session-slice';
import { colors } from './theme';
import { paperTheme } from './theme/library-themes';

function SessionContent() {
  const { status, user } = useSelector(selectSession);

  if (status === 'starting' || status === 'unavailable') {
    return <StartScreen hasFailed={status === 'unavailable'} />;
  }
  // The key discards every screen, dialog and toast of the previous user.
  return (
    <UserContext key={user?.id} value={user}>
      <FeedbackProvider>
        <RootNavigator />
      </FeedbackProvider>
    </UserContext>
  );
}

export function App({ services }) {
  const [runtime] = useState(() => createRuntime(services));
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
