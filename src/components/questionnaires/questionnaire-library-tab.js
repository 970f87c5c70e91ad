import { useNavigation } from '@react-navigation/native';

import { Button } from '..';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useListQuestionnairesQuery, useRemoveQuestionnaireMutation } from '../../store/api/questionnaire-api';
import { LibraryList } from '../library/library-list';
import { describeQuestionnaire } from './descriptions';

export function NewQuestionnaireButton({ teamId }) {
  const navigation = useNavigation();

  return (
    <Button
      isCompact
      icon="plus"
      label={t('questionnaires.library.create')}
      onPress={() => navigation.navigate(ROUTES.questionnaireEditor, { teamId })}
    />
  );
}

function QuestionnaireLibrary({ teamId }) {
  const navigation = useNavigation();
  const query = useListQuestionnairesQuery(teamId);
  const [removeQuestionnaire] = useRemoveQuestionnaireMutation();

  const getRowProps = (questionnaire) => ({
    description: describeQuestionnaire(questionnaire),
    name: questionnaire.title,
    onEdit: () => navigation.navigate(ROUTES.questionnaireEditor, { questionnaireId: questionnaire.id }),
    onOpen: () => navigation.navigate(ROUTES.questionnairePreview, { questionnaireId: questionnaire.id }),
    onRemove: () => removeQuestionnaire(questionnaire.id).unwrap(),
  });

  return (
    <LibraryList
      getRowProps={getRowProps}
      icon="clipboard-text-outline"
      query={query}
      textKey="questionnaires.library"
    />
  );
}

export const questionnaireLibraryTab = { Action: NewQuestionnaireButton, Content: QuestionnaireLibrary };
