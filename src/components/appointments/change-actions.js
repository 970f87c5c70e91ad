import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';

import { CardList, Icon, ListRow, Text } from '..';
import { formatStart, isPastChangeDeadline } from '../../domain/appointments';
import { useAction } from '../../hooks/use-action';
import { useFeedback } from '../../hooks/use-feedback';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useCancelAppointmentMutation } from '../../store/api/appointment-api';
import { colors } from '../../theme';
import { useChangeDeadline } from './use-change-deadline';

/** Request reschedule and Cancel. Both stay tappable after the deadline, and then give the clinic's number. */
export function ChangeActions({ appointment, now }) {
  const navigation = useNavigation();
  const { confirm, showToast } = useFeedback();
  const runBeforeDeadline = useChangeDeadline(appointment);
  const [cancelAppointment] = useCancelAppointmentMutation();
  const appointmentId = appointment.id;

  const [sendCancellation, isCancelling] = useAction(async () => {
    if (await runBeforeDeadline(() => cancelAppointment({ appointmentId }).unwrap())) {
      showToast(t('appointments.cancel.done'));
    }
  });

  const [startCancellation] = useAction(async () => {
    const isConfirmed = await runBeforeDeadline(() =>
      confirm({
        cancelLabel: t('appointments.cancel.keep'),
        confirmLabel: t('appointments.cancel.confirm'),
        isDestructive: true,
        message: t('appointments.cancel.message', {
          name: appointment.clinicianName,
          start: formatStart(appointment.start, now),
        }),
        title: t('appointments.cancel.title'),
      }),
    );

    if (isConfirmed) {
      await sendCancellation();
    }
  });

  return (
    <>
      <CardList>
        {appointment.status === 'reschedule_requested' ? null : (
          <ListRow
            leading={<Icon color="primary" name="calendar-edit" />}
            title={t('appointments.reschedule.action')}
            onPress={() => runBeforeDeadline(() => navigation.navigate(ROUTES.requestReschedule, { appointmentId }))}
          />
        )}
        <ListRow
          leading={<Icon color="error" name="calendar-remove" />}
          title={t('appointments.cancel.action')}
          titleColor="error"
          trailing={isCancelling ? <ActivityIndicator aria-label={t('common.loading')} color={colors.error} /> : null}
          onPress={startCancellation}
        />
      </CardList>
      <Text align="center" variant="detail">
        {isPastChangeDeadline(appointment, now)
          ? t('appointments.detail.changeByPhone')
          : t('appointments.detail.changeUntil', { deadline: formatStart(appointment.changeDeadlineAt, now) })}
      </Text>
    </>
  );
}
