import * as v from 'valibot';

import { FormDialog, Text, TextField } from '..';
import { buildRequiredTextSchema } from '../../forms/schemas';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { t } from '../../i18n';
import { useUpdateTeamMutation } from '../../store/api/team-api';

const schema = v.object({
  monitoringHours: buildRequiredTextSchema(t('team.details.monitoringHoursRequired')),
  name: buildRequiredTextSchema(t('team.details.nameRequired')),
  phone: buildRequiredTextSchema(t('team.details.phoneRequired')),
});

export function TeamDetailsDialog({ onClose, team }) {
  const { showToast } = useFeedback();
  const [updateTeam] = useUpdateTeamMutation();
  const form = useAppForm({
    defaultValues: { monitoringHours: team.monitoringHours ?? '', name: team.name, phone: team.phone ?? '' },
    onSubmit: (values) => updateTeam({ ...values, teamId: team.id }).unwrap(),
    onSuccess() {
      showToast(t('team.details.saved'));
      onClose();
    },
    schema,
  });

  return (
    <FormDialog form={form} submitLabel={t('common.save')} title={t('team.details.title')} onClose={onClose}>
      <Text color="textSecondary">{t('team.details.intro')}</Text>
      <TextField control={form.control} label={t('team.details.name')} name="name" />
      <TextField
        autoComplete="off"
        control={form.control}
        inputMode="tel"
        label={t('team.details.phone')}
        name="phone"
      />
      <TextField
        control={form.control}
        hint={t('team.details.monitoringHoursHint')}
        label={t('team.details.monitoringHours')}
        name="monitoringHours"
      />
    </FormDialog>
  );
}
