import { useState } from 'react';
import * as v from 'valibot';

import { ChoiceField, FormScreen } from '../../components';
import { InvitationDialog } from '../../components/patients/invitation-dialog';
import { patientDetailsSchema, PatientFields } from '../../components/patients/patient-fields';
import { useAppForm } from '../../forms/use-app-form';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useInvitePatientMutation } from '../../store/api/patient-api';

const schema = v.object({ ...patientDetailsSchema.entries, teamId: v.string() });

export function InvitePatientScreen({ navigation }) {
  const { teams } = useUser();
  const [invitePatient] = useInvitePatientMutation();
  const [invitedUser, setInvitedUser] = useState(null);
  const form = useAppForm({
    defaultValues: { displayName: '', dob: '', email: '', patientIdentifier: '', phone: '', teamId: teams[0].id },
    onSubmit: (values, { isRetry }) => invitePatient({ ...values, isRetry }).unwrap(),
    onSuccess: setInvitedUser,
    schema,
  });

  function openRecord() {
    setInvitedUser(null);
    navigation.replace(ROUTES.patientDetail, { patientId: invitedUser.user.id });
  }

  return (
    <FormScreen form={form} submitLabel={t('patients.sendInvitation')} title={t('patients.invite')}>
      <PatientFields emailHint={t('patients.fields.emailHint')} form={form} />
      {teams.length > 1 ? (
        <ChoiceField
          control={form.control}
          label={t('patients.fields.team')}
          name="teamId"
          options={teams.map(({ id, name }) => ({ label: name, value: id }))}
        />
      ) : null}
      {invitedUser ? <InvitationDialog {...invitedUser} onClose={openRecord} /> : null}
    </FormScreen>
  );
}
