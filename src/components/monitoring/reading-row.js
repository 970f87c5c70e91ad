import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { formatDayAndTime } from '../../domain/dates';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../theme';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { DeliveryChip } from './delivery-chip';
import { ReadingChips } from './reading-chips';
import { ReadingValue } from './reading-value';

/** `today` is a calendar date instead of an instant, so a row renders again only when the day changes. */
export const ReadingRow = memo(function ReadingRow({ assignment, reading, today }) {
  const navigation = useNavigation();
  const params = { assignmentId: assignment.id, readingId: reading.id };

  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate(ROUTES.readingDetail, params)}>
      <Stack style={styles.text}>
        <ReadingValue assignment={assignment} reading={reading} variant="strong" />
        <Text variant="detail">{formatDayAndTime(reading.takenAt, today)}</Text>
      </Stack>
      <Row wrap gap="xs" style={styles.chips}>
        <ReadingChips reading={reading} />
        <DeliveryChip reading={reading} />
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  chips: { flexShrink: 1 },
  row: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1 },
});
