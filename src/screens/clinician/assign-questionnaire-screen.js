import moment from 'moment';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import uuid from 'react-native-uuid';
import * as v from 'valibot';

import { DateTimeField, FormScreen } from '../../components';
import { LibraryChoiceField } from '../../components/library/library-choice-field';
import { LibraryGate } from '../../components/library/library-gate';
import { describeQuestionnaire } from '../../components/questionnaires/descriptions';
import { NewQuestionnaireButton } from '../../components/questionnaires/questionnaire-library-tab';
import { countDaysBetween, formatDay } from '../../domain/dates';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { useAssignQuestionnaireMutation, useListQuestionnairesQuery } from '../../store/api/questionnaire-api';

const DEFAULT_LEAD_DAYS = 3;
const MAX_LEAD_DAYS = 2 * 365;
const TEXT_KEY = 'questionnaires.library';

function buildSchema(now) {
  const message = t('questionnaires.assign.dueDateInvalid');
  const isInRange = (date) => countDaysBetween(now, date) >= 0 && countDaysBetween(now, date) <= MAX_LEAD_DAYS;

  return v.object({
    dueAt: v.pipe(
      v.date(message),
      v.check(isInRange, message),
      v.transform((date) => moment(date).endOf('day').toISOString()),
    ),
    questionnaireId: v.string(t('questionnaires.assign.questionnaireRequired')),
  });
}

function AssignForm({ navigation, patientId, questionnaires }) {
  const now = useNow();
  const { showToast } = useFeedback();
  const [assignQuestionnaire] = useAssignQuestionnaireMutation();
  // One id for the life of the form, so that Retry after a lost response cannot assign twice.
  const [id] = useState(() => uuid.v4());
  const form = useAppForm({
    defaultValues: { dueAt: moment(now).add(DEFAULT_LEAD_DAYS, 'days').toDate(), questionnaireId: null },
    onSubmit: (values) => assignQuestionnaire({ ...values, id, patientId }).unwrap(),
    onSuccess() {
      showToast(t('questionnaires.assign.assigned'));
      navigation.goBack();
    },
    schema: buildSchema(now),
  });
  const dueAt = useWatch({ control: form.control, name: 'dueAt' });
  const options = questionnaires.map((questionnaire) => ({
    description: describeQuestionnaire(questionnaire),
    label: questionnaire.title,
    value: questionnaire.id,
  }));

  return (
    <FormScreen
      form={form}
      patientId={patientId}
      submitLabel={t('questionnaires.assign.submit')}
      title={t('questionnaires.assign.title')}
    >
      <LibraryChoiceField
        control={form.control}
        label={t('questionnaires.questionnaire')}
        name="questionnaireId"
        options={options}
        textKey={TEXT_KEY}
      />
      <DateTimeField
        control={form.control}
        hint={dueAt ? t('questionnaires.assign.dueDateHint', { date: formatDay(dueAt, now) }) : null}
        label={t('questionnaires.assign.dueDate')}
        minimumDate={new Date(now)}
        mode="date"
        name="dueAt"
      />
    </FormScreen>
  );
}

export function AssignQuestionnaireScreen({ navigation, route: { params } }) {
  const query = useListQuestionnairesQuery();

  return query.currentData?.length > 0 ? (
    <AssignForm navigation={navigation} patientId={params.patientId} questionnaires={query.currentData} />
  ) : (
    <LibraryGate
      CreateButton={NewQuestionnaireButton}
      icon="clipboard-text-outline"
      patientId={params.patientId}
      query={query}
      textKey={TEXT_KEY}
      title={t('questionnaires.assign.title')}
    />
  );
}
