import { Card, QueryState, Screen } from '../../components';
import { AppointmentSummary } from '../../components/appointments/appointment-summary';
import { AttendanceDetails } from '../../components/appointments/attendance-details';
import { ChangeActions } from '../../components/appointments/change-actions';
import { ConfirmButton } from '../../components/appointments/confirm-button';
import { ReminderCard } from '../../components/appointments/reminder-card';
import { StatusNotice } from '../../components/appointments/status-notice';
import { VideoVisitActions } from '../../components/call/video-visit-actions';
import { isAppointmentOpen } from '../../domain/appointments';
import { useNow } from '../../hooks/use-now';
import { useOwnAppointment } from '../../hooks/use-own-appointment';
import { t } from '../../i18n';

export function AppointmentDetailScreen({ route: { params } }) {
  const now = useNow();
  const { appointment, query } = useOwnAppointment(params.appointmentId);

  if (!appointment) {
    return (
      <Screen title={t('appointments.title')}>
        <QueryState query={query} />
      </Screen>
    );
  }

  const isOpen = isAppointmentOpen(appointment);
  const canConfirm = appointment.status === 'booked' && Date.parse(appointment.start) > now;
  const footer = canConfirm ? (
    <ConfirmButton appointmentId={appointment.id} icon="check" label={t('appointments.detail.confirm')} />
  ) : null;

  return (
    <Screen key={appointment.id} footer={footer} title={t('appointments.title')}>
      <Card gap="md">
        <AppointmentSummary isDetailed appointment={appointment} now={now} />
        {isOpen && appointment.mode === 'video' ? <VideoVisitActions appointment={appointment} /> : null}
      </Card>
      <StatusNotice appointment={appointment} />
      <AttendanceDetails appointment={appointment} />
      {isOpen ? (
        <>
          <ReminderCard appointment={appointment} now={now} />
          <ChangeActions appointment={appointment} now={now} />
        </>
      ) : null}
    </Screen>
  );
}
