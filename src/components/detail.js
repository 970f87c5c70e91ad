import { Stack } from './layout';
import { Text } from './text';

/** A read-only value under its label. */
export function Detail({ label, value }) {
  return (
    <Stack>
      <Text variant="detail">{label}</Text>
      <Text selectable>{value}</Text>
    </Stack>
  );
}
