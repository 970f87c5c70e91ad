import * as v from 'valibot';

import { ChoiceField, FormDialog, PatientName, QueryState, Text } from '..';
import { buildRequiredTextSchema } from '../../forms/schemas';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { useAddPatientToTeamMutation, useListTeamsQuery, useTransferPatientMutation } from '../../store/api/team-api';

const schema = v.object({ teamId: buildRequiredTextSchema(t('team.patientTeams.destinationRequired')) });

/** `mode` is add or transfer. */
export function ChangeTeamDialog({ mode, onChanged, onClose, patient }) {
  const { showToast } = useFeedback();
  const user = useUser();
  const query = useListTeamsQuery(undefined, { refetchOnMountOrArgChange: true });
  const [addPatientToTeam] = useAddPatientToTeamMutation();
  const [transferPatient] = useTransferPatientMutation();
  const isTransfer = mode === 'transfer';
  const excludedTeamIds = patient.teamIds.filter((id) => !isTransfer || user.teamIds.includes(id));
  const options = (query.currentData?.items ?? [])
    .filter(({ id }) => !excludedTeamIds.includes(id))
    .map(({ id, name, phone }) => ({ description: phone, label: name, value: id }));

  const form = useAppForm({
    defaultValues: { teamId: '' },
    async onSubmit({ teamId }) {
      await (isTransfer ? transferPatient : addPatientToTeam)({ patientId: patient.id, teamId }).unwrap();
      showToast(
        t(`team.patientTeams.${mode}.confirmed`, { name: options.find(({ value }) => value === teamId).label }),
      );
      // Not in `onSuccess`: after a transfer the record can leave the screen, with this dialog, before it would run.
      onChanged();
    },
    schema,
  });

  return (
    <FormDialog
      form={form}
      isDestructive={isTransfer}
      submitLabel={t(`team.patientTeams.${mode}.submit`)}
      title={t(`team.patientTeams.${mode}.action`)}
      onClose={onClose}
    >
      <PatientName patient={patient} />
      <Text color="textSecondary">{t(`team.patientTeams.${mode}.message`)}</Text>
      <QueryState query={query}>
        <ChoiceField
          control={form.control}
          hint={options.length === 0 ? t('team.patientTeams.noOtherTeam') : undefined}
          label={t('team.patientTeams.destination')}
          name="teamId"
          options={options}
        />
      </QueryState>
    </FormDialog>
  );
}
