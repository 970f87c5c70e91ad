import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useReducedMotion } from '../hooks/use-reduced-motion';

const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();

const STACK_OPTIONS = { cardStyle: { flex: 1 }, headerShown: false };

/**
 * A browser keeps a covered screen in the page, where the keyboard could still reach it. It also leaves the keyboard
 * focus behind, so a screen takes it when shown, and on return gives it to the control that had it.
 */
function WebScene({ children }) {
  const isFocused = useIsFocused();
  const sceneRef = useRef(null);
  const lastControlRef = useRef(null);

  useEffect(() => {
    if (isFocused) {
      (lastControlRef.current?.isConnected ? lastControlRef : sceneRef).current.focus({ preventScroll: true });
    }
  }, [isFocused]);

  return (
    <View
      ref={sceneRef}
      style={[styles.scene, !isFocused && styles.coveredScene]}
      tabIndex={-1}
      onFocus={({ target }) => {
        lastControlRef.current = target;
      }}
    >
      {children}
    </View>
  );
}

const screenLayout = Platform.OS === 'web' ? ({ children }) => <WebScene>{children}</WebScene> : undefined;

// A screen is `{ name, component, path?, options? }`; a tab also has `icon` and `title`.

export function StackNavigator({ screens, ...props }) {
  const phoneAnimation = useReducedMotion() ? 'fade' : 'default';
  const screenOptions = { ...STACK_OPTIONS, animation: Platform.OS === 'web' ? 'none' : phoneAnimation };

  return (
    <Stack.Navigator screenLayout={screenLayout} screenOptions={screenOptions} {...props}>
      {screens.map(({ component, name, options }) => (
        // Another patient's screen is a new instance, so no state carries over between records.
        <Stack.Screen
          key={name}
          component={component}
          getId={({ params }) => params?.patientId}
          name={name}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}

export function TabNavigator({ tabs, ...props }) {
  return (
    <Tabs.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }} {...props}>
      {tabs.map(({ component, icon, name, title }) => (
        <Tabs.Screen key={name} component={component} name={name} options={{ icon, title }} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  coveredScene: { visibility: 'hidden' },
  scene: { flex: 1 },
});
