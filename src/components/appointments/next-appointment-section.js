import { useSelector } from 'react-redux';

import { CardList, ListRow, SectionHeading } from '..';
import { findNextAppointment } from '../../domain/appointments';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { selectAppointments, selectAreAppointmentsLoaded } from '../../store/appointments-slice';
import { AppointmentCard } from './appointment-card';

/** Home's "Next appointment" heading and card. */
export function NextAppointmentSection() {
  const now = useNow();
  const isLoaded = useSelector(selectAreAppointmentsLoaded);
  const appointment = findNextAppointment(useSelector(selectAppointments), now);

  if (!isLoaded) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('appointments.next')} />
      {appointment ? (
        <AppointmentCard hasJoinAction appointment={appointment} now={now} />
      ) : (
        <CardList>
          <ListRow
            icon="calendar-blank-outline"
            subtitle={t('appointments.emptyMessage.upcoming')}
            title={t('appointments.empty.upcoming')}
            tone="neutral"
          />
        </CardList>
      )}
    </>
  );
}
