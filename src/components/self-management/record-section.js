import { StyleSheet } from 'react-native';

import { Card, QueryState, Row, Stack, Text } from '..';
import { sizes } from '../../theme';

/** One part of the clinician's Self-management tab, with its own loading, error and empty states. */
export function RecordSection({ action, children, emptyMessage, isEmpty, query, title }) {
  return (
    <Stack gap="sm">
      <Row wrap justify="space-between" style={styles.heading}>
        <Text headingLevel={2} variant="heading">
          {title}
        </Text>
        {action}
      </Row>
      <QueryState query={query}>
        {isEmpty ? (
          <Card>
            <Text variant="detail">{emptyMessage}</Text>
          </Card>
        ) : (
          children
        )}
      </QueryState>
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { alignContent: 'center', minHeight: sizes.touchTarget } });
