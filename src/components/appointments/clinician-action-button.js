import { useDispatch } from 'react-redux';

import { Button, PatientName } from '..';
import { formatStart } from '../../domain/appointments';
import { useAction } from '../../hooks/use-action';
import { useFeedback } from '../../hooks/use-feedback';
import { t } from '../../i18n';
import { appointmentApi } from '../../store/api/appointment-api';

const { cancelAppointment, completeAppointment, declineReschedule } = appointmentApi.endpoints;
const ENDPOINTS = { cancel: cancelAppointment, complete: completeAppointment, decline: declineReschedule };

/** Asks first, naming the patient, then sends `action`: cancel, complete or decline. */
export function ClinicianActionButton({ action, appointment, now, onDone, patient, variant = 'text' }) {
  const dispatch = useDispatch();
  const { confirm, showToast } = useFeedback();
  const start = formatStart(appointment.start, now);
  const getText = (key) => t(`appointments.clinician.${action}.${key}`, { name: appointment.clinicianName, start });

  const [sendAction, isSending] = useAction(async () => {
    await dispatch(ENDPOINTS[action].initiate({ appointmentId: appointment.id }, { track: false })).unwrap();
    showToast(getText('done'));
    onDone?.();
  });

  const [startAction] = useAction(async () => {
    const isConfirmed = await confirm({
      cancelLabel: t('appointments.clinician.goBack'),
      confirmLabel: getText('confirm'),
      content: <PatientName patient={patient} />,
      isDestructive: action === 'cancel',
      message: getText('message'),
      title: getText('title'),
    });

    if (isConfirmed) {
      await sendAction();
    }
  });

  return (
    <Button
      isCompact
      accessibilityLabel={t('appointments.clinician.actionLabel', { action: getText('action'), start })}
      isLoading={isSending}
      label={getText('action')}
      variant={variant}
      onPress={startAction}
    />
  );
}
