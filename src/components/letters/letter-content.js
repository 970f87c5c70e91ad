import { Avatar, CardList, Divider, ListRow, Row, Stack, Text } from '..';
import { formatFullDate } from '../../domain/dates';
import { formatFileSize } from '../../domain/files';
import { t } from '../../i18n';

/** A letter as the patient reads it: title, author, text and the row that opens its PDF. */
export function LetterContent({ letter, onOpenPdf }) {
  const { authorName, body, file, hasAttachment, sentAt, teamName, title } = letter;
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
        <Avatar name={authorName} />
        <Stack fill>
          <Text variant="strong">{authorName}</Text>
          <Text variant="detail">{`${teamName} · ${formatFullDate(sentAt)}`}</Text>
        </Stack>
      </Row>
      <Divider />
      {hasAttachment ? pdfRow : null}
      {paragraphs.map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
      {hasAttachment ? null : pdfRow}
    </Stack>
  );
}
