import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, Icon, Touchable } from '..';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../theme';
import { VideoVisitActions } from '../call/video-visit-actions';
import { AppointmentSummary, describeAppointment } from './appointment-summary';

/** A patient's appointment, which opens its detail. `hasJoinAction` adds Join to a video appointment. */
export function AppointmentCard({ appointment, hasJoinAction = false, now }) {
  const navigation = useNavigation();

  return (
    <Card gap="md">
      <Touchable
        aria-label={describeAppointment(appointment, now)}
        style={styles.button}
        onPress={() => navigation.navigate(ROUTES.appointmentDetail, { appointmentId: appointment.id })}
      >
        <AppointmentSummary
          appointment={appointment}
          now={now}
          trailing={<Icon color="outline" name="chevron-right" />}
        />
      </Touchable>
      {hasJoinAction && appointment.mode === 'video' ? <VideoVisitActions isCompact appointment={appointment} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Extends the target over the card's padding.
  button: { margin: -spacing.lg, padding: spacing.lg },
});
