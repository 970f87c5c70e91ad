import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { EmptyState, PagedList, Screen, VirtualList } from '../../components';
import { AppointmentCard } from '../../components/appointments/appointment-card';
import { PeriodControl } from '../../components/appointments/period-control';
import { findNextAppointment, isUpcoming } from '../../domain/appointments';
import { useNow } from '../../hooks/use-now';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { useListAppointmentsInfiniteQuery, useListOwnAppointmentsQuery } from '../../store/api/appointment-api';
import { selectAppointments, selectAreAppointmentsLoaded } from '../../store/appointments-slice';
import { spacing } from '../../theme';

function UpcomingList({ appointments, now, ...listProps }) {
  const query = useListOwnAppointmentsQuery(useUser().id);
  const nextAppointment = findNextAppointment(appointments, now);

  return (
    <VirtualList
      items={appointments.filter((appointment) => isUpcoming(appointment, now))}
      query={query}
      renderItem={(appointment) => (
        <AppointmentCard appointment={appointment} hasJoinAction={appointment === nextAppointment} now={now} />
      )}
      {...listProps}
    />
  );
}

/** Shows the cached latest appointments until the full history has loaded. */
function PastList({ appointments, now, ...listProps }) {
  const query = useListAppointmentsInfiniteQuery({ patientId: useUser().id, period: 'past' });
  const cachedItems = appointments.filter((appointment) => !isUpcoming(appointment, now)).reverse();

  return (
    <PagedList
      query={query}
      renderItem={(appointment) => <AppointmentCard appointment={appointment} now={now} />}
      {...listProps}
      {...(query.currentData ? { hasData: true } : { items: cachedItems })}
    />
  );
}

export function AppointmentsScreen() {
  const now = useNow();
  const [period, setPeriod] = useState('upcoming');
  const appointments = useSelector(selectAppointments);
  const isLoaded = useSelector(selectAreAppointmentsLoaded);
  const List = period === 'upcoming' ? UpcomingList : PastList;

  return (
    <Screen isTab isScrollable={false} title={t('navigation.appointments')}>
      <PeriodControl style={styles.control} value={period} onChange={setPeriod} />
      <List
        hasSeparateItems
        appointments={appointments}
        empty={
          <EmptyState
            icon="calendar-blank-outline"
            message={t(`appointments.emptyMessage.${period}`)}
            title={t(`appointments.empty.${period}`)}
          />
        }
        hasData={isLoaded}
        now={now}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ control: { marginHorizontal: spacing.lg, marginTop: spacing.lg } });
