import { Button } from '..';
import { useAction } from '../../hooks/use-action';
import { useFeedback } from '../../hooks/use-feedback';
import { t } from '../../i18n';
import { useConfirmAppointmentMutation } from '../../store/api/appointment-api';

export function ConfirmButton({ appointmentId, ...buttonProps }) {
  const { showToast } = useFeedback();
  const [confirmAppointment] = useConfirmAppointmentMutation();
  const [sendConfirmation, isConfirming] = useAction(async () => {
    await confirmAppointment({ appointmentId }).unwrap();
    showToast(t('appointments.detail.confirmed'));
  });

  return <Button isLoading={isConfirming} onPress={sendConfirmation} {...buttonProps} />;
}
