import { StyleSheet } from 'react-native';

import { formatReadingValue, isEnteredInError } from '../../domain/readings';
import { Text } from '../text';

/** The value with its unit in smaller text, struck through when the reading was entered in error. */
export function ReadingValue({ assignment, reading, variant = 'value' }) {
  const isInError = isEnteredInError(reading);

  return (
    <Text variant={variant}>
      <Text color={isInError ? 'textSecondary' : 'text'} style={isInError ? styles.inError : null} variant={variant}>
        {formatReadingValue(reading, assignment)}
      </Text>
      <Text variant="detail">{` ${assignment.unit}`}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  inError: { textDecorationLine: 'line-through' },
});
