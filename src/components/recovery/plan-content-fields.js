import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, Card, DateTimeField, IconButton, Notice, Row, SectionHeading, Stack, Text, TextField } from '..';
import { formatFullDate } from '../../domain/dates';
import { MAX_MILESTONE_COUNT, toMilestoneValues } from '../../forms/recovery-schema';
import { useFeedback } from '../../hooks/use-feedback';
import { t } from '../../i18n';
import { spacing, typography } from '../../theme';

const EDITOR_WIDTH = 780;

/** The hint repeats the date in words, because a browser may show it month first. */
export function ProcedureDateField({ control }) {
  const date = useWatch({ control, name: 'procedureDate' });

  return (
    <DateTimeField
      control={control}
      hint={date ? t('recovery.editor.dateHint', { date: formatFullDate(date) }) : null}
      label={t('recovery.editor.date')}
      mode="date"
      name="procedureDate"
    />
  );
}

function MilestoneFields({ canRemove, control, index, onRemove }) {
  const number = index + 1;
  const getFieldProps = (key) => ({ control, label: t(`recovery.editor.${key}`), name: `milestones.${index}.${key}` });

  return (
    <Card aria-label={t('recovery.editor.milestone', { number })} gap="md" role="group">
      <Row align="flex-start" gap="md">
        <TextField keyboardType="numbers-and-punctuation" style={styles.day} {...getFieldProps('dayOffset')} />
        <TextField style={styles.title} {...getFieldProps('title')} />
        <Stack style={styles.remove}>
          <IconButton
            color="textSecondary"
            disabled={!canRemove}
            icon="trash-can-outline"
            label={t('recovery.editor.remove', { number })}
            onPress={onRemove}
          />
        </Stack>
      </Row>
      <TextField isOptional multiline minHeight={72} {...getFieldProps('guidance')} />
    </Card>
  );
}

/** The name and milestones of a plan or template. `children` are more fields for the first card. */
export function PlanContentFields({ children, form: { control, getValues }, notice }) {
  const { confirm } = useFeedback();
  const { append, fields, remove } = useFieldArray({ control, name: 'milestones' });

  async function removeMilestone(index) {
    const message = getValues(`milestones.${index}.title`);
    const title = t('recovery.editor.removeTitle');

    if (!message || (await confirm({ confirmLabel: t('common.remove'), isDestructive: true, message, title }))) {
      remove(index);
    }
  }

  return (
    <Stack gap="md" style={styles.editor}>
      {notice ? <Notice message={notice} /> : null}
      <Card gap="lg">
        <TextField
          control={control}
          hint={t('recovery.editor.nameHint')}
          label={t('recovery.editor.name')}
          name="procedureName"
        />
        {children}
      </Card>
      <SectionHeading title={t('recovery.editor.milestones')} />
      <Text variant="detail">{t('recovery.editor.milestonesHint')}</Text>
      {fields.map(({ id }, index) => (
        <MilestoneFields
          key={id}
          canRemove={fields.length > 1}
          control={control}
          index={index}
          onRemove={() => removeMilestone(index)}
        />
      ))}
      {fields.length < MAX_MILESTONE_COUNT ? (
        <Button
          icon="plus"
          label={t('recovery.editor.add')}
          variant="secondary"
          onPress={() => append(toMilestoneValues(), { focusName: `milestones.${fields.length}.dayOffset` })}
        />
      ) : (
        <Text variant="detail">{t('recovery.editor.limit', { count: MAX_MILESTONE_COUNT })}</Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: { width: 120 },
  editor: { maxWidth: EDITOR_WIDTH },
  remove: { marginRight: -spacing.sm, marginTop: typography.label.lineHeight + spacing.sm },
  title: { flex: 1 },
});
