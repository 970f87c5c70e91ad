import { useState } from 'react';
import { get, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card, Divider, Icon, IconButton, Row, Stack, Text, Touchable } from '..';
import { t } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { QuestionFields } from './question-fields';

/** One question of the editor. It starts open when blank, and opens when it has an error. */
export function QuestionCard({ actions, control, index }) {
  const name = `questions.${index}`;
  const number = index + 1;
  const [kind, isRequired, text] = useWatch({ control, name: [`${name}.kind`, `${name}.required`, `${name}.text`] });
  const hasError = Boolean(get(useFormState({ control, name }).errors, name));
  const [isOpen, setIsOpen] = useState(text === '');
  const title = t('questionnaires.editor.question', { number });
  const summary = [title, t(`questionnaires.kinds.${kind}`), isRequired ? null : t('questionnaires.optional')];

  if (hasError && !isOpen) {
    setIsOpen(true);
  }

  return (
    <Card aria-label={title} gap="md" role="group" style={isOpen ? null : styles.closedCard}>
      <Row wrap justify="flex-end">
        <Touchable aria-expanded={isOpen} style={styles.toggle} onPress={() => setIsOpen(!isOpen)}>
          <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} />
          <Stack fill>
            <Text numberOfLines={2} variant="strong">
              {isOpen ? title : text || title}
            </Text>
            {isOpen ? null : <Text variant="detail">{summary.filter(Boolean).join(' · ')}</Text>}
          </Stack>
        </Touchable>
        <Row>
          {actions.map(({ key, ...action }) => (
            <IconButton
              key={key}
              color="textSecondary"
              label={t(`questionnaires.editor.${key}`, { number })}
              size={22}
              {...action}
            />
          ))}
        </Row>
      </Row>
      {isOpen ? (
        <>
          <Divider />
          <QuestionFields control={control} name={name} />
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  closedCard: { paddingVertical: spacing.md },
  toggle: {
    alignItems: 'center',
    flexBasis: 220,
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
