import { useState } from 'react';
import * as v from 'valibot';

import { ChoiceField, FormScreen, TextField } from '../../components';
import { InvitationDialog } from '../../components/patients/invitation-dialog';
import { patientDetailsSchema } from '../../components/patients/patient-fields';
import { useTeam } from '../../components/team/team-selector';
import { useAppForm } from '../../forms/use-app-form';
import { t } from '../../i18n';
import { openTab, ROUTES } from '../../navigation/routes';
import { useInviteClinicianMutation } from '../../store/api/team-api';

const schema = v.object({ ...v.pick(patientDetailsSchema, ['displayName', 'email']).entries, role: v.string() });

const ROLE_OPTIONS = ['clinician', 'admin'].map((value) => ({
  description: t(`team.clinicians.roles.${value}.description`),
  label: t(`team.clinicians.roles.${value}.label`),
  value,
}));

export function InviteClinicianScreen({ navigation, route }) {
  const team = useTeam(route.params?.teamId);
  const [inviteClinician] = useInviteClinicianMutation();
  const [invitedUser, setInvitedUser] = useState(null);
  const form = useAppForm({
    defaultValues: { displayName: '', email: '', role: 'clinician' },
    onSubmit: ({ role, ...details }, { isRetry }) =>
      inviteClinician({ ...details, isAdmin: role === 'admin', isRetry, teamId: team.id }).unwrap(),
    onSuccess: setInvitedUser,
    schema,
  });
  const inputProps = { autoComplete: 'off', autoCorrect: false, control: form.control };

  return (
    <FormScreen
      form={form}
      submitLabel={t('patients.sendInvitation')}
      subtitle={team.name}
      title={t('team.clinicians.invite')}
    >
      <TextField {...inputProps} autoCapitalize="words" label={t('patients.fields.displayName')} name="displayName" />
      <TextField
        {...inputProps}
        autoCapitalize="none"
        hint={t('patients.fields.emailHint')}
        inputMode="email"
        label={t('patients.fields.email')}
        name="email"
      />
      <ChoiceField control={form.control} label={t('team.clinicians.role')} name="role" options={ROLE_OPTIONS} />
      {invitedUser ? <InvitationDialog {...invitedUser} onClose={() => openTab(navigation, ROUTES.team)} /> : null}
    </FormScreen>
  );
}
