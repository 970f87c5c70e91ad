import { Component } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RuntimeContext, useRuntime } from '../hooks/use-runtime';
import { useUser } from '../hooks/use-user';
import { t } from '../i18n';
import { api } from '../store/api/api';
import { Button } from './button';
import { FeedbackProvider } from './feedback-provider';
import { SignOutButton } from './settings/sign-out-button';
import { EmptyState } from './states';
import { Text } from './text';

function CrashScreen({ onRestart }) {
  const { store } = useRuntime();
  const user = useUser();

  // A cached response may be what caused the error. Signing out also clears the stored record.
  function restart() {
    store.dispatch(api.util.resetApiState());
    onRestart();
  }

  return (
    <FeedbackProvider>
      <ScrollView contentContainerStyle={styles.content} role="alert">
        <EmptyState icon="alert-circle-outline" message={t('settings.crash.message')} title={t('settings.crash.title')}>
          <Button icon="refresh" label={t('settings.crash.restart')} onPress={restart} />
          {user ? <SignOutButton variant="text" /> : null}
          {user?.role === 'clinician' ? null : (
            <Text align="center" variant="detail">
              {t('auth.providerNotice')}
            </Text>
          )}
        </EmptyState>
      </ScrollView>
    </FeedbackProvider>
  );
}

/** Reports a rendering error and offers to mount `children` again. The login, lock and offline queue are outside it. */
export class CrashBoundary extends Component {
  static contextType = RuntimeContext;

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  state = { hasCrashed: false };

  componentDidCatch(error) {
    this.context.services.crashReporter?.reportError(error);
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
