import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Row, Stack, Text } from '..';
import { formatStart, isAppointmentOpen } from '../../domain/appointments';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../theme';
import { AppointmentSummary } from './appointment-summary';
import { ClinicianActionButton } from './clinician-action-button';
import { RescheduleRequestNotice } from './reschedule-request-notice';

// With less room the actions go below the summary.
const MIN_SUMMARY_WIDTH = 300;

function listDetailLines({ cancelledBy, location, notes, rescheduleDeclinedAt, rescheduleReason }) {
  return [
    location,
    notes,
    rescheduleDeclinedAt && t('appointments.clinician.declined', { reason: rescheduleReason }),
    cancelledBy && t(`appointments.clinician.cancelledBy.${cancelledBy}`),
  ].filter(Boolean);
}

function EditButton({ appointment: { id, patientId, start, status }, now }) {
  const navigation = useNavigation();
  const isRequested = status === 'reschedule_requested';
  const label = t(isRequested ? 'appointments.clinician.rebook' : 'appointments.clinician.move');

  return (
    <Button
      isCompact
      accessibilityLabel={t('appointments.clinician.actionLabel', { action: label, start: formatStart(start, now) })}
      label={label}
      variant={isRequested ? 'primary' : 'tonal'}
      onPress={() => navigation.navigate(ROUTES.appointmentForm, { appointmentId: id, patientId })}
    />
  );
}

export function ClinicianAppointmentRow(props) {
  const { appointment, now } = props;
  const { fontScale } = useLayout();
  const isOpen = isAppointmentOpen(appointment);
  const detailLines = listDetailLines(appointment);

  return (
    <Stack gap="md" style={styles.row}>
      <Row wrap align="flex-start" gap="md" justify="flex-end">
        <AppointmentSummary
          isDetailed
          appointment={appointment}
          now={now}
          style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
        >
          {detailLines.length > 0 ? <Text variant="detail">{detailLines.join('\n')}</Text> : null}
        </AppointmentSummary>
        <Row wrap gap="xs" style={styles.actions}>
          {isOpen ? <EditButton appointment={appointment} now={now} /> : null}
          {appointment.status === 'completed' ? null : <ClinicianActionButton action="complete" {...props} />}
          {isOpen ? <ClinicianActionButton action="cancel" variant="dangerText" {...props} /> : null}
        </Row>
      </Row>
      <RescheduleRequestNotice {...props} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  actions: { flexShrink: 1 },
  row: { paddingVertical: spacing.lg },
  summary: { flexGrow: 1, flexShrink: 1 },
});
