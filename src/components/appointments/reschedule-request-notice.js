import { Notice } from '..';
import { formatTimeAgo } from '../../domain/dates';
import { t } from '../../i18n';
import { ClinicianActionButton } from './clinician-action-button';

/** A patient's open request with its reason and Decline. Renders nothing without one. */
export function RescheduleRequestNotice({ appointment, now, onDeclined, patient }) {
  return appointment.status === 'reschedule_requested' ? (
    <Notice
      icon="calendar-clock"
      message={t('appointments.clinician.requestReason', { reason: appointment.rescheduleReason })}
      title={t('appointments.clinician.requestTitle', {
        timeAgo: formatTimeAgo(appointment.rescheduleRequestedAt, now),
      })}
      tone="warning"
    >
      <ClinicianActionButton
        action="decline"
        appointment={appointment}
        now={now}
        patient={patient}
        variant="link"
        onDone={onDeclined}
      />
    </Notice>
  ) : null;
}
