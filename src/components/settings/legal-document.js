import { StyleSheet } from 'react-native';

import { Card, Screen, Stack, Text } from '..';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import { sizes, spacing } from '../../theme';

/** `name` is the document's key under `settings`. */
export function LegalDocument({ name }) {
  const { isClinician } = useLayout();
  const { introduction, sections, title } = t(`settings.${name}`, { returnObjects: true });
  const Container = isClinician ? Card : Stack;

  return (
    <Screen isPlain bodyProps={{ canRefresh: false }} title={title}>
      <Container gap="xl" style={isClinician ? styles.card : null}>
        <Text color="textSecondary">{introduction}</Text>
        {sections.map(({ heading, paragraphs }) => (
          <Stack key={heading} gap="sm">
            <Text headingLevel={2} variant="heading">
              {heading}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Stack>
        ))}
      </Container>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { maxWidth: sizes.formWidth, padding: spacing.xl } });
