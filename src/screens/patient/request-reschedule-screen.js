import * as v from 'valibot';

import { Card, FormScreen, Notice, TextField } from '../../components';
import { AppointmentSummary } from '../../components/appointments/appointment-summary';
import { useChangeDeadline } from '../../components/appointments/use-change-deadline';
import { TEXT_LIMITS } from '../../domain/limits';
import { buildRequiredTextSchema } from '../../forms/schemas';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { useNow } from '../../hooks/use-now';
import { useOwnAppointment } from '../../hooks/use-own-appointment';
import { t } from '../../i18n';
import { useRequestRescheduleMutation } from '../../store/api/appointment-api';

const schema = v.object({
  reason: buildRequiredTextSchema(t('appointments.reschedule.reasonRequired'), TEXT_LIMITS.note),
});

export function RequestRescheduleScreen({ navigation, route: { params } }) {
  const now = useNow();
  const { showToast } = useFeedback();
  const { appointment } = useOwnAppointment(params.appointmentId);
  const runBeforeDeadline = useChangeDeadline(appointment);
  const [requestReschedule] = useRequestRescheduleMutation();
  const form = useAppForm({
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) =>
      runBeforeDeadline(() => requestReschedule({ appointmentId: params.appointmentId, reason }).unwrap()),
    onSuccess() {
      showToast(t('appointments.reschedule.done'));
      navigation.goBack();
    },
    schema,
  });

  return (
    <FormScreen
      form={form}
      submitLabel={t('appointments.reschedule.submit')}
      title={t('appointments.reschedule.action')}
    >
      {appointment ? (
        <Card>
          <AppointmentSummary appointment={appointment} now={now} />
        </Card>
      ) : null}
      <TextField
        multiline
        control={form.control}
        hint={t('appointments.reschedule.reasonHint')}
        label={t('appointments.reschedule.reason')}
        name="reason"
      />
      <Notice message={t('appointments.reschedule.stands')} />
    </FormScreen>
  );
}
