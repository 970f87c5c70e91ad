import { StyleSheet } from 'react-native';

import { Avatar, CardList, Divider, ListRow, Row, Stack, Text } from '..';
import { formatFullDate } from '../../domain/dates';
import { formatFileSize } from '../../domain/files';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';

const BULLET_PATTERN = /^•\s+/m;

/** Gives a bulleted line a hanging indent. */
function Paragraph({ text }) {
  const renderLine = (line, index) => (
    <Row key={index} align="flex-start" gap="sm">
      {BULLET_PATTERN.test(line) ? (
        <Text aria-hidden style={styles.bullet}>
          •
        </Text>
      ) : null}
      <Text selectable>{line.replace(BULLET_PATTERN, '')}</Text>
    </Row>
  );

  return BULLET_PATTERN.test(text) ? (
    <Stack gap="xs">{text.split('\n').map(renderLine)}</Stack>
  ) : (
    <Text selectable>{text}</Text>
  );
}

/** A letter as the patient reads it: title, author, text and the row that opens its PDF. */
export function LetterContent({ letter, onOpenPdf }) {
  const { authorName, body, file, hasAttachment, sentAt, teamName, title } = letter;
  const { hasLargeText, isCramped } = useLayout();
  const paragraphs = body ? body.split(/\n\s*\n/) : [];
  const pdfRow = (
    <CardList>
      <ListRow
        icon={hasAttachment ? 'paperclip' : 'file-pdf-box'}
        subtitle={t(hasAttachment ? 'letters.attachmentDetail' : 'letters.pdfDetail', {
          size: formatFileSize(file.byteCount),
        })}
        title={hasAttachment ? file.fileName : t('letters.viewPdf')}
        onPress={onOpenPdf}
      />
    </CardList>
  );

  return (
    <Stack gap="lg">
      <Text selectable headingLevel={2} variant="question">
        {title}
      </Text>
      <Row gap="md">
        {hasLargeText ? null : <Avatar name={authorName} />}
        <Stack fill>
          <Text variant="strong">{authorName}</Text>
          <Text variant="detail">{[teamName, formatFullDate(sentAt)].join(isCramped ? '\n' : ' · ')}</Text>
        </Stack>
      </Row>
      <Divider />
      {hasAttachment ? pdfRow : null}
      {paragraphs.map((paragraph, index) => (
        <Paragraph key={index} text={paragraph} />
      ))}
      {body ? <Text variant="strong">{authorName}</Text> : null}
      {hasAttachment ? null : pdfRow}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bullet: { flexShrink: 0 },
});
