import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack, Text } from '..';
import { parseArticle } from '../../domain/articles';
import { spacing } from '../../theme';

function Block({ block: { marker, text, type }, headingLevel }) {
  if (type === 'heading') {
    return (
      <Text headingLevel={headingLevel} style={styles.heading} variant="heading">
        {text}
      </Text>
    );
  }
  return marker ? (
    <Row align="flex-start" gap="sm">
      <Text align="center" color="primary" style={styles.marker} variant="strong">
        {marker}
      </Text>
      <Text selectable>{text}</Text>
    </Row>
  ) : (
    <Text selectable>{text}</Text>
  );
}

export function ArticleText({ body, headingLevel = 3 }) {
  const blocks = useMemo(() => parseArticle(body), [body]);

  return (
    <Stack gap="md">
      {blocks.map((block, index) => (
        <Block key={index} block={block} headingLevel={headingLevel} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  marker: { flexShrink: 0, minWidth: 20 },
});
