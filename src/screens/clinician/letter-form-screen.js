import { useRef, useState } from 'react';
import uuid from 'react-native-uuid';

import { Button, FormError, FormScreen, PatientName, QueryState, Row, Screen, SubmitButton } from '../../components';
import { LetterFields } from '../../components/letters/letter-fields';
import { LetterPreview } from '../../components/letters/letter-preview';
import { letterSchema } from '../../forms/letter-schema';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useSendLetterMutation } from '../../store/api/letter-api';
import { useGetPatientQuery } from '../../store/api/patient-api';

/** Returns `confirmAndSend(draft)`, which resolves to false when the clinician does not confirm the recipient. */
function useConfirmAndSend(patient) {
  const { confirm } = useFeedback();
  const [sendLetter] = useSendLetterMutation();
  // Every attempt has the same id, so a retry after a lost response does not send a second letter.
  const idRef = useRef(uuid.v4());

  return async function confirmAndSend(draft) {
    const isConfirmed = await confirm({
      confirmLabel: t('letters.form.confirm'),
      content: <PatientName patient={patient} />,
      message: t(patient.status === 'invited' ? 'letters.form.confirmInvitedMessage' : 'letters.form.confirmMessage'),
      title: t('letters.form.confirmTitle'),
    });

    try {
      return isConfirmed && (await sendLetter({ ...draft, id: idRef.current, patientId: patient.id }).unwrap());
    } catch (error) {
      // The clinician has now been told about the earlier version, so another attempt is a deliberate second letter.
      if (error.code === 'letter_already_sent') {
        idRef.current = uuid.v4();
      }
      throw error;
    }
  };
}

function LetterForm({ navigation, patient }) {
  const { showToast } = useFeedback();
  const confirmAndSend = useConfirmAndSend(patient);
  const [previewedDraft, setPreviewedDraft] = useState(null);
  const form = useAppForm({
    defaultValues: { body: '', file: null, kind: 'letter', title: '' },
    async onSubmit(draft) {
      if (previewedDraft) {
        return confirmAndSend(previewedDraft);
      }
      setPreviewedDraft(draft);
      return false;
    },
    onSuccess() {
      showToast(t('letters.form.sent', { name: patient.displayName }));
      navigation.popTo(ROUTES.patientDetail, { patientId: patient.id, tab: 'letters' });
    },
    schema: letterSchema,
  });
  const editDraft = () => setPreviewedDraft(null);
  const screenProps = { form, hasCard: false, patientId: patient.id };

  if (!previewedDraft) {
    return (
      <FormScreen {...screenProps} submitLabel={t('letters.form.preview')} title={t('letters.form.title')}>
        <LetterFields control={form.control} patient={patient} />
      </FormScreen>
    );
  }

  const footer = (
    <>
      <FormError form={form} />
      <Row wrap gap="sm">
        <SubmitButton form={form} icon="send-outline" label={t('letters.form.send')} />
        <Button label={t('common.edit')} variant="secondary" onPress={editDraft} />
      </Row>
    </>
  );

  return (
    <FormScreen {...screenProps} footer={footer} title={t('letters.form.previewTitle')} onBack={editDraft}>
      <LetterPreview draft={previewedDraft} patient={patient} />
    </FormScreen>
  );
}

export function LetterFormScreen({ navigation, route: { params } }) {
  const query = useGetPatientQuery(params.patientId);

  return query.currentData ? (
    <LetterForm navigation={navigation} patient={query.currentData} />
  ) : (
    <Screen title={t('letters.form.title')}>
      <QueryState query={query} />
    </Screen>
  );
}
