import { StyleSheet } from 'react-native';

import { Stack } from '..';
import { useLayout } from '../../hooks/use-layout';

/** A letter with `aside` beside it on a wide screen, and above it otherwise. Rotation remounts neither. */
export function LetterColumns({ aside, children }) {
  const { isWide } = useLayout();

  return (
    <Stack gap="lg" style={isWide ? styles.columns : null}>
      <Stack gap="md" style={isWide ? styles.aside : null}>
        {aside}
      </Stack>
      <Stack fill={isWide}>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  aside: { width: 290 },
  columns: { alignItems: 'flex-start', flexDirection: 'row-reverse', maxWidth: 1_100 },
});
