import { ActivityIndicator } from 'react-native';

import { Button, Card, Chip, Dialog, FieldError, Row, Stack, Text } from '..';
import { useScorePreview } from '../../hooks/use-score-preview';
import { t } from '../../i18n';
import { colors } from '../../theme';
import { AnswerInput } from './answer-input';
import { ScoreValue } from './score-value';

// Every `preview` prop is the result of `useScorePreview`.

export const PREVIEW_WIDTH = 720;

function PreviewQuestion({ number, preview: { errors, query, scored, setValue, values }, question }) {
  const { id, kind, required, text, weight } = question;
  const isScored = scored && kind !== 'text';
  const points = query.isError ? undefined : query.data?.points[id];

  return (
    <Card gap="md">
      <Text variant="strong">{`${number}. ${text}`}</Text>
      <Row wrap gap="sm">
        <Chip label={t(required ? 'questionnaires.editor.required' : 'questionnaires.optional')} />
        {isScored ? <Chip label={t('questionnaires.preview.weight', { weight: weight ?? 1 })} /> : null}
        {isScored && points !== undefined ? (
          <Chip label={t('questionnaires.points', { count: points })} tone="primary" />
        ) : null}
      </Row>
      <AnswerInput
        hasError={Boolean(errors[id])}
        question={question}
        showsValues={scored}
        value={values[id]}
        onChange={(value) => setValue(id, value)}
      />
      <FieldError message={errors[id]} />
    </Card>
  );
}

export function PreviewQuestions({ preview }) {
  return (
    <Stack gap="md">
      <Text variant="detail">
        {t(preview.scored ? 'questionnaires.preview.scoreExplanation' : 'questionnaires.preview.explanation')}
      </Text>
      {preview.questions.map((question, index) => (
        <PreviewQuestion key={question.id} number={index + 1} preview={preview} question={question} />
      ))}
    </Stack>
  );
}

export function PreviewScore({ preview: { query } }) {
  if (query.isError) {
    return (
      <Row wrap gap="md">
        <FieldError message={t('questionnaires.preview.scoreFailed')} />
        <Button isCompact label={t('common.retry')} variant="link" onPress={query.refetch} />
      </Row>
    );
  }
  return query.data ? (
    <ScoreValue aria-live="polite" maxScore={query.data.maxScore} score={query.data.score} />
  ) : (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
  );
}

/** Previews the editor's unsaved questionnaire. */
export function PreviewDialog({ onClose, questionnaire }) {
  const preview = useScorePreview(questionnaire);
  const actions = (
    <>
      <Stack fill>{preview.scored ? <PreviewScore preview={preview} /> : null}</Stack>
      <Button label={t('common.close')} variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <Dialog actions={actions} title={questionnaire.title} width={PREVIEW_WIDTH} onDismiss={onClose}>
      <PreviewQuestions preview={preview} />
    </Dialog>
  );
}
