import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, PagedList } from '..';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useListAppointmentsInfiniteQuery } from '../../store/api/appointment-api';
import { ClinicianAppointmentRow } from './clinician-appointment-row';
import { PeriodControl } from './period-control';

function BookButton({ patient }) {
  const navigation = useNavigation();

  return (
    <Button
      icon="plus"
      label={t('appointments.clinician.book')}
      onPress={() => navigation.navigate(ROUTES.appointmentForm, { patientId: patient.id })}
    />
  );
}

function AppointmentList({ patient }) {
  const now = useNow();
  const [period, setPeriod] = useState('upcoming');
  const query = useListAppointmentsInfiniteQuery({ patientId: patient.id, period });

  return (
    <PagedList
      empty={
        <EmptyState
          icon="calendar-blank-outline"
          message={t(`appointments.clinician.emptyMessage.${period}`)}
          title={t(`appointments.empty.${period}`)}
        />
      }
      header={<PeriodControl style={styles.control} value={period} onChange={setPeriod} />}
      query={query}
      renderItem={(appointment) => <ClinicianAppointmentRow appointment={appointment} now={now} patient={patient} />}
    />
  );
}

export const appointmentsTab = { Action: BookButton, Content: AppointmentList };

const styles = StyleSheet.create({ control: { alignSelf: 'flex-start', minWidth: 260 } });
