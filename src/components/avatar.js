import { StyleSheet, View } from 'react-native';

import { getInitials } from '../domain/people';
import { radii, tones } from '../theme';
import { Icon } from './icon';
import { Text } from './text';

function Circle({ children, size, tone }) {
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: tones[tone].background, height: size, width: size }]}>
      {children}
    </View>
  );
}

export function IconCircle({ icon, size = 44, tone = 'primary' }) {
  return (
    <Circle size={size} tone={tone}>
      <Icon color={tones[tone].foreground} name={icon} size={Math.round(size * 0.54)} />
    </Circle>
  );
}

export function Avatar({ name, size = 44, textVariant = 'strong' }) {
  return (
    <Circle size={size} tone="primary">
      <Text color="primary" maxFontSizeMultiplier={1} variant={textVariant}>
        {getInitials(name)}
      </Text>
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: radii.round, justifyContent: 'center' },
});
