import { useSelector } from 'react-redux';

import { Button, CardList, ListRow, Notice, SectionHeading } from '..';
import { findNextAppointment } from '../../domain/appointments';
import { useNow } from '../../hooks/use-now';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { useListOwnAppointmentsQuery } from '../../store/api/appointment-api';
import { selectAppointments, selectAreAppointmentsLoaded } from '../../store/appointments-slice';
import { AppointmentCard } from './appointment-card';

/** Home's "Next appointment" heading and card. */
export function NextAppointmentSection() {
  const now = useNow();
  const isLoaded = useSelector(selectAreAppointmentsLoaded);
  const appointment = findNextAppointment(useSelector(selectAppointments), now);
  const query = useListOwnAppointmentsQuery(useUser().id);

  if (!isLoaded) {
    return query.isError ? (
      <Notice message={t('appointments.loadFailed')} tone="neutral">
        <Button isCompact label={t('common.retry')} variant="link" onPress={query.refetch} />
      </Notice>
    ) : null;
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
