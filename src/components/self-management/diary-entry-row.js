import { StyleSheet, View } from 'react-native';

import { Chip, ListRow, Row, Text } from '..';
import { formatRelativeDay } from '../../domain/dates';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import { colors, radii, sizes, spacing } from '../../theme';
import { DiaryRevisions } from './diary-revisions';
import { PendingChip } from './status-chips';

function SeverityTile({ severity }) {
  return (
    <View accessible aria-label={t('selfManagement.diary.severityOutOf', { severity })} role="img" style={styles.tile}>
      <Text color="primary" variant="heading">
        {severity}
      </Text>
      <Text color="primary" variant="caption">
        {t('selfManagement.diary.outOfTen')}
      </Text>
    </View>
  );
}

/** `maxLineCount` shortens the notes. Only a clinician's entries have `removedAt` and `revisions`. */
export function DiaryEntryRow({ entry, maxLineCount, onPress, today }) {
  const { date, editedAt, isPending, removedAt, revisions, severity, symptoms, text } = entry;
  const { hasLargeText } = useLayout();
  const day = formatRelativeDay(date, today);

  return (
    <ListRow
      leading={hasLargeText ? null : <SeverityTile severity={severity} />}
      subtitle={editedAt ? `${day} · ${t('selfManagement.diary.edited')}` : day}
      title={symptoms.join(', ') || t('selfManagement.diary.noSymptoms')}
      onPress={onPress}
    >
      {hasLargeText ? (
        <Text color="primary" variant="label">
          {t('selfManagement.diary.severityOutOf', { severity })}
        </Text>
      ) : null}
      {text ? (
        <Text color="text" numberOfLines={maxLineCount} style={styles.line} variant="detail">
          {text}
        </Text>
      ) : null}
      {isPending ? (
        <Row style={styles.line}>
          <PendingChip />
        </Row>
      ) : null}
      {removedAt ? (
        <Row style={styles.line}>
          <Chip icon="trash-can-outline" label={t('selfManagement.diary.removed')} />
        </Row>
      ) : null}
      {revisions?.length > 0 ? <DiaryRevisions entry={entry} today={today} /> : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: spacing.xs },
  tile: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    backgroundColor: colors.primaryContainer,
    borderRadius: radii.field,
    minWidth: sizes.touchTarget,
    padding: spacing.xs,
  },
});
