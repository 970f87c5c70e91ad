import { StyleSheet } from 'react-native';

import { Row, Stack } from '..';
import { useLayout } from '../../hooks/use-layout';

/** A letter with `aside` beside it on a wide screen, and above it otherwise. */
export function LetterColumns({ aside, children }) {
  return useLayout().isWide ? (
    <Row align="flex-start" gap="lg" style={styles.columns}>
      <Stack fill gap="lg">
        {children}
      </Stack>
      <Stack gap="md" style={styles.aside}>
        {aside}
      </Stack>
    </Row>
  ) : (
    <Stack gap="lg">
      <Stack gap="md">{aside}</Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  aside: { width: 290 },
  columns: { maxWidth: 1_100 },
});
