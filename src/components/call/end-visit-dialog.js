import { useAction } from '../../hooks/use-action';
import { t } from '../../i18n';
import { useCompleteAppointmentMutation } from '../../store/api/appointment-api';
import { Button } from '../button';
import { Dialog } from '../dialog';
import { Text } from '../text';

export function EndVisitDialog({ call, onDismiss, visit }) {
  const [completeAppointment] = useCompleteAppointmentMutation();
  const [completeVisit, isCompleting] = useAction(async () => {
    await completeAppointment({ appointmentId: visit.id }).unwrap();
    call.leave('completed');
  });
  const actions = (
    <>
      <Button label={t('common.cancel')} variant="text" onPress={onDismiss} />
      <Button isLoading={isCompleting} label={t('call.endVisit.complete')} onPress={completeVisit} />
    </>
  );

  return (
    <Dialog
      actions={actions}
      title={t('call.endVisit.title', { name: visit.patient.displayName })}
      onDismiss={onDismiss}
    >
      <Text color="textSecondary">{t('call.endVisit.message')}</Text>
      <Button label={t('call.endVisit.returnToWaitingRoom')} variant="link" onPress={call.leave} />
    </Dialog>
  );
}
