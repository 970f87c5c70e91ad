import { StyleSheet } from 'react-native';

import { Card, Row, Text } from '..';
import { t } from '../../i18n';

const KINDS = ['flagged_reading', 'missing_readings', 'unread_answers', 'reschedule_request'];

/** The total of each kind. Pressing one filters the list, and pressing it again clears the filter. */
export function WorklistCounts({ onChange, query: { currentData: counts, isError }, selectedKind }) {
  return (
    <Row wrap align="stretch" aria-label={t('worklist.filterLabel')} gap="md" role="group">
      {KINDS.map((kind) => {
        // A total that could not be refreshed is not shown as if it were current.
        const count = isError ? undefined : counts?.[kind];
        const isSelected = kind === selectedKind;

        return (
          <Card
            key={kind}
            aria-checked={isSelected}
            isSelected={isSelected}
            role="checkbox"
            style={styles.card}
            onPress={() => onChange(isSelected ? undefined : kind)}
          >
            <Text color={kind === 'flagged_reading' && count > 0 ? 'warning' : 'text'} variant="value">
              {count?.toLocaleString('en-GB') ?? '–'}
            </Text>
            <Text color={isSelected ? 'primary' : undefined} variant="detail">
              {t(`worklist.kinds.${kind}`)}
            </Text>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: 140, flexGrow: 1 },
});
