import { StyleSheet } from 'react-native';

import { CardList, Chip, Icon, Row, Stack, Text, Touchable } from '..';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { describeAnswer } from './descriptions';

function AnswerRow({ answer, number, onPress, points, question }) {
  const description = describeAnswer(question, answer);
  const Container = onPress ? Touchable : Row;
  const missingAnswer =
    question.required && onPress ? (
      <Row>
        <Chip icon="alert-outline" label={t('questionnaires.answerNeeded')} tone="warning" />
      </Row>
    ) : (
      <Text color="textSecondary">{t('questionnaires.notAnswered')}</Text>
    );

  return (
    <Container style={styles.row} onPress={onPress}>
      <Stack fill gap="xs">
        <Text variant="detail">{`${number}. ${question.text}`}</Text>
        {description === null ? missingAnswer : <Text variant="strong">{description}</Text>}
      </Stack>
      {points === undefined ? null : <Chip label={t('questionnaires.points', { count: points })} />}
      {onPress ? <Icon color="primary" name="pencil-outline" size={22} /> : null}
    </Container>
  );
}

/** Every question with its answer. `points` adds what each contributed; `onSelect(index)` makes the rows buttons. */
export function AnswerList({ answers, onSelect, points, questions }) {
  return (
    <CardList>
      {questions.map((question, index) => (
        <AnswerRow
          key={question.id}
          answer={answers[question.id]}
          number={index + 1}
          points={question.weight ? points?.[question.id] : undefined}
          question={question}
          onPress={onSelect ? () => onSelect(index) : undefined}
        />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
});
