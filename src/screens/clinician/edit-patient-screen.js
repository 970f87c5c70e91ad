import { FormScreen, QueryState, Screen } from '../../components';
import { patientDetailsSchema, PatientFields } from '../../components/patients/patient-fields';
import { formatFullDate } from '../../domain/dates';
import { formatIdentifier } from '../../domain/people';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { t } from '../../i18n';
import { useGetPatientQuery, useUpdatePatientMutation } from '../../store/api/patient-api';

function EditPatientForm({ navigation, patient }) {
  const { showToast } = useFeedback();
  const [updatePatient] = useUpdatePatientMutation();
  const form = useAppForm({
    defaultValues: {
      displayName: patient.displayName,
      dob: formatFullDate(patient.dob),
      email: patient.email,
      patientIdentifier: formatIdentifier(patient.patientIdentifier),
      phone: patient.phone ?? '',
    },
    async onSubmit(values) {
      // An untouched field is left out, because the patient or a colleague may have changed it meanwhile.
      const changes = Object.entries(values).filter(
        ([name]) => form.getValues(name) !== form.formState.defaultValues[name],
      );

      if (changes.length > 0) {
        await updatePatient({ ...Object.fromEntries(changes), patientId: patient.id }).unwrap();
      }
    },
    onSuccess() {
      showToast(t('patients.detailsSaved'));
      navigation.goBack();
    },
    schema: patientDetailsSchema,
  });

  return (
    <FormScreen
      form={form}
      patientId={patient.id}
      submitLabel={t('patients.saveDetails')}
      title={t('patients.editDetails')}
    >
      <PatientFields emailHint={t('patients.fields.emailChangeHint')} form={form} />
    </FormScreen>
  );
}

export function EditPatientScreen({ navigation, route }) {
  const query = useGetPatientQuery(route.params.patientId);

  return query.currentData ? (
    <EditPatientForm navigation={navigation} patient={query.currentData} />
  ) : (
    <Screen title={t('patients.editDetails')}>
      <QueryState query={query} />
    </Screen>
  );
}
