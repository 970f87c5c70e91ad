import { skipToken } from '@reduxjs/toolkit/query';
import { StyleSheet } from 'react-native';

import { Card, EmptyState, FormScreen, Notice, QueryState, Row, Screen } from '../../components';
import { AppointmentFields } from '../../components/appointments/appointment-fields';
import { ClinicianDay } from '../../components/appointments/clinician-day';
import { RescheduleRequestNotice } from '../../components/appointments/reschedule-request-notice';
import { useSaveAppointment } from '../../components/appointments/use-save-appointment';
import { isAppointmentOpen } from '../../domain/appointments';
import { buildAppointmentSchema, buildAppointmentValues } from '../../forms/appointment-form';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { useNow } from '../../hooks/use-now';
import { useRuntime } from '../../hooks/use-runtime';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { useGetAppointmentQuery, useListBookableCliniciansQuery } from '../../store/api/appointment-api';
import { useGetPatientQuery } from '../../store/api/patient-api';
import { spacing } from '../../theme';

function AppointmentForm({ appointment, clinicians, onClose, patient, title }) {
  const now = useNow();
  const { getNow } = useRuntime();
  const { showToast } = useFeedback();
  const patientId = patient.id;
  const form = useAppForm({
    defaultValues: buildAppointmentValues(appointment, useUser().id),
    onSubmit: useSaveAppointment({ appointment, clinicians, patientId }),
    onSuccess() {
      showToast(t(appointment ? 'appointments.form.saved' : 'appointments.form.booked'));
      onClose();
    },
    schema: buildAppointmentSchema({ getNow, storedStart: appointment?.start }),
  });
  const sharedProps = { clinicians, control: form.control, now };

  return (
    <FormScreen
      form={form}
      hasCard={false}
      patientId={patientId}
      submitLabel={t(appointment ? 'appointments.form.save' : 'appointments.clinician.book')}
      title={title}
    >
      {appointment && !isAppointmentOpen(appointment) ? (
        <Notice
          isAlert
          message={t(`appointments.statuses.${appointment.status}`)}
          title={t('appointments.form.closedTitle')}
          tone="warning"
        />
      ) : null}
      {appointment ? (
        <RescheduleRequestNotice appointment={appointment} now={now} patient={patient} onDeclined={onClose} />
      ) : null}
      <Row wrap align="flex-start" gap="lg">
        <Card gap="lg" style={styles.fields}>
          <AppointmentFields appointment={appointment} {...sharedProps} />
        </Card>
        <ClinicianDay appointmentId={appointment?.id} patientId={patientId} style={styles.day} {...sharedProps} />
      </Row>
    </FormScreen>
  );
}

export function AppointmentFormScreen({ navigation, route: { params } }) {
  const { appointmentId, patientId } = params;
  const patientQuery = useGetPatientQuery(patientId);
  const cliniciansQuery = useListBookableCliniciansQuery(patientId);
  const appointmentQuery = useGetAppointmentQuery(appointmentId ?? skipToken);
  const appointment = appointmentQuery.currentData;
  const title = t(appointmentId ? 'appointments.form.editTitle' : 'appointments.clinician.book');
  const pendingQuery = [patientQuery, cliniciansQuery, appointmentId && appointmentQuery].find(
    (query) => query && !query.currentData,
  );

  // An edited address could put one patient's appointment under another's name.
  if (appointment && patientQuery.currentData && appointment.patientId !== patientQuery.currentData.id) {
    return (
      <Screen title={title}>
        <EmptyState icon="calendar-question" title={t('appointments.form.otherPatient')} tone="neutral" />
      </Screen>
    );
  }
  if (pendingQuery) {
    return (
      <Screen patientId={patientId} title={title}>
        <QueryState query={pendingQuery} />
      </Screen>
    );
  }
  return (
    <AppointmentForm
      key={appointmentId}
      appointment={appointment}
      clinicians={cliniciansQuery.currentData.items}
      patient={patientQuery.currentData}
      title={title}
      onClose={navigation.goBack}
    />
  );
}

const styles = StyleSheet.create({
  day: { flexBasis: 300, flexGrow: 1, flexShrink: 1, padding: spacing.xl },
  fields: { flexBasis: 480, flexGrow: 3, flexShrink: 1, padding: spacing.xl },
});
