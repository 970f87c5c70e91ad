import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Chip, Icon, Row, Stack, Text, Touchable } from '..';
import { addDays, formatInlineDay, formatRelativeDay } from '../../domain/dates';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { describeDay } from './descriptions';

/** "Day 16 · Today". A template has no `procedureDate`, and so only the day. A queued tick replaces the date. */
function MilestoneHeading({ milestone: { dayOffset, isPending, title }, now, procedureDate }) {
  const date = procedureDate && formatRelativeDay(addDays(procedureDate, dayOffset), now);

  return (
    <Stack fill>
      <Text variant="detail">
        {[describeDay(dayOffset), isPending ? t('common.waitingToSend') : date].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="strong">{title}</Text>
    </Stack>
  );
}

export function DoneChip({ completedAt, now }) {
  return <Chip icon="check" label={t('recovery.doneOn', { day: formatInlineDay(completedAt, now) })} tone="success" />;
}

/** The patient's card, which opens to its guidance and tick control. The current one is open until they close it. */
export function MilestoneCard({ isCurrent, onToggle, ...headingProps }) {
  const { milestone, now } = headingProps;
  const { hasLargeText } = useLayout();
  const [isOpenedByUser, setIsOpenedByUser] = useState(null);
  const isOpen = isOpenedByUser ?? isCurrent;

  // The card stays open, so that a second tap cannot land on the next milestone's button.
  function toggleMilestone() {
    setIsOpenedByUser(true);
    onToggle();
  }

  return (
    <Card gap="sm" isSelected={isCurrent} style={styles.card}>
      <Touchable aria-expanded={isOpen} style={styles.heading} onPress={() => setIsOpenedByUser(!isOpen)}>
        <MilestoneHeading {...headingProps} />
        {milestone.isPending && !hasLargeText ? <Icon name="clock-outline" size={20} /> : null}
        {hasLargeText ? null : <Icon color="outline" name={isOpen ? 'chevron-up' : 'chevron-down'} />}
      </Touchable>
      {isOpen && milestone.guidance ? <Text color="textSecondary">{milestone.guidance}</Text> : null}
      {isOpen && milestone.completedAt ? (
        <Row wrap gap="sm" justify="space-between">
          <DoneChip completedAt={milestone.completedAt} now={now} />
          <Button isCompact label={t('recovery.undo')} variant="text" onPress={toggleMilestone} />
        </Row>
      ) : null}
      {isOpen && !milestone.completedAt ? (
        <Button
          isCompact
          icon="check"
          label={t('recovery.markDone')}
          style={styles.button}
          variant={isCurrent ? 'primary' : 'tonal'}
          onPress={toggleMilestone}
        />
      ) : null}
    </Card>
  );
}

/** A clinician's card: always open, with `status` beside the title. */
export function MilestoneSummaryCard({ isCurrent, status, ...headingProps }) {
  const { guidance } = headingProps.milestone;

  return (
    <Card gap="xs" isSelected={isCurrent} style={styles.card}>
      <Row align="flex-start" gap="sm">
        <MilestoneHeading {...headingProps} />
        {status}
      </Row>
      {guidance ? <Text variant="detail">{guidance}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: spacing.xs },
  card: { paddingVertical: spacing.md },
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
});
