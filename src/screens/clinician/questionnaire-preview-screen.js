import { StyleSheet } from 'react-native';

import { QueryState, Screen, Stack } from '../../components';
import { describeQuestionnaire } from '../../components/questionnaires/descriptions';
import { PREVIEW_WIDTH, PreviewQuestions, PreviewScore } from '../../components/questionnaires/questionnaire-preview';
import { useScorePreview } from '../../hooks/use-score-preview';
import { t } from '../../i18n';
import { useGetQuestionnaireQuery } from '../../store/api/questionnaire-api';

function Preview({ questionnaire }) {
  const preview = useScorePreview(questionnaire);

  return (
    <Screen
      footer={preview.scored ? <PreviewScore preview={preview} /> : null}
      subtitle={`${t('questionnaires.preview.title')} · ${describeQuestionnaire(questionnaire)}`}
      title={questionnaire.title}
    >
      <Stack style={styles.content}>
        <PreviewQuestions preview={preview} />
      </Stack>
    </Screen>
  );
}

export function QuestionnairePreviewScreen({ route: { params } }) {
  const query = useGetQuestionnaireQuery(params.questionnaireId);
  const questionnaire = query.currentData;

  return questionnaire ? (
    <Preview key={`${questionnaire.id}:${questionnaire.version}`} questionnaire={questionnaire} />
  ) : (
    <Screen title={t('questionnaires.preview.title')}>
      <QueryState query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: PREVIEW_WIDTH },
});
