import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Stack, Text } from '..';
import { formatDate, formatInlineDay, formatTime } from '../../domain/dates';
import { t } from '../../i18n';
import { colors, spacing } from '../../theme';

function Revision({ entryDate, revision: { date, replacedAt, severity, symptoms, text }, today }) {
  const values = [
    t('selfManagement.diary.severityOutOf', { severity }),
    symptoms.join(', '),
    date !== entryDate && t('selfManagement.diary.dated', { date: formatDate(date, today) }),
  ];

  return (
    <Stack style={styles.revision}>
      <Text variant="detail">
        {t('selfManagement.diary.replaced', { day: formatInlineDay(replacedAt, today), time: formatTime(replacedAt) })}
      </Text>
      <Text variant="label">{values.filter(Boolean).join(' · ')}</Text>
      {text ? <Text variant="detail">{text}</Text> : null}
    </Stack>
  );
}

/** The earlier versions of an edited entry, which a clinician may have read. */
export function DiaryRevisions({ entry: { date, revisions }, today }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Stack gap={isOpen ? 'sm' : undefined}>
      <Button
        isCompact
        icon={isOpen ? 'chevron-up' : 'history'}
        label={t(`selfManagement.diary.${isOpen ? 'hideRevisions' : 'showRevisions'}`, { count: revisions.length })}
        variant="link"
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen
        ? revisions.map((revision, index) => (
            <Revision key={index} entryDate={date} revision={revision} today={today} />
          ))
        : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  revision: { borderLeftColor: colors.divider, borderLeftWidth: 3, paddingLeft: spacing.md },
});
