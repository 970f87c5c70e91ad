import { CareTeamContact, Notice, Text } from '..';
import { isAppointmentOpen } from '../../domain/appointments';
import { t } from '../../i18n';
import { ConfirmButton } from './confirm-button';

function ContactNotice(props) {
  return (
    <>
      <Notice {...props} />
      <CareTeamContact />
    </>
  );
}

/** Tells the patient what a request, its refusal, a cancellation or a missed appointment means for them. */
export function StatusNotice({ appointment }) {
  const { cancelledBy, id, rescheduleDeclinedAt, rescheduleReason, status } = appointment;

  if (status === 'reschedule_requested') {
    return (
      <Notice
        icon="calendar-clock"
        message={t('appointments.notices.requestedMessage')}
        title={t('appointments.notices.requestedTitle')}
      >
        <Text variant="detail">{t('appointments.notices.yourReason', { reason: rescheduleReason })}</Text>
        <ConfirmButton isCompact appointmentId={id} label={t('appointments.detail.keepTime')} variant="link" />
      </Notice>
    );
  }
  if (status === 'cancelled' || status === 'missed') {
    const titleKey = status === 'missed' ? 'missedTitle' : `cancelledBy.${cancelledBy}`;

    return (
      <ContactNotice message={t('appointments.notices.rebookMessage')} title={t(`appointments.notices.${titleKey}`)} />
    );
  }
  return rescheduleDeclinedAt && isAppointmentOpen(appointment) ? (
    <ContactNotice
      message={t('appointments.notices.declinedMessage')}
      title={t('appointments.notices.declinedTitle')}
      tone="warning"
    />
  ) : null;
}
