import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';

import { Card, Chip, QueryState, Row, Stack, Text } from '..';
import { findOverlaps, getBookingDays, getEndTime } from '../../domain/appointments';
import { formatDay, formatTime } from '../../domain/dates';
import { t } from '../../i18n';
import { useListBusyPeriodsQuery } from '../../store/api/appointment-api';

export function formatPeriod({ end, start }) {
  return t('appointments.form.period', { end: formatTime(end), start: formatTime(start) });
}

function PeriodList({ booking, periods }) {
  const overlaps = findOverlaps(periods, booking);
  const bookedPeriod = { end: getEndTime(booking), start: booking.start };
  const sortedPeriods = [...periods, bookedPeriod].sort((left, right) => new Date(left.start) - new Date(right.start));

  return (
    <Stack gap="md">
      {sortedPeriods.map((period) => (
        <Row key={period.appointmentId ?? 'booking'} wrap gap="sm" justify="space-between">
          <Text variant={period === bookedPeriod ? 'strong' : 'body'}>{formatPeriod(period)}</Text>
          {period === bookedPeriod ? <Chip label={t('appointments.form.thisAppointment')} tone="primary" /> : null}
          {overlaps.includes(period) ? (
            <Chip icon="alert" label={t('appointments.form.overlap')} tone="warning" />
          ) : null}
        </Row>
      ))}
      {periods.length === 0 ? <Text variant="detail">{t('appointments.form.dayFree')}</Text> : null}
    </Stack>
  );
}

/** What the chosen clinician already has on the chosen day, with the form's own time among it. */
export function ClinicianDay({ appointmentId, clinicians, control, now, patientId, style }) {
  const [clinicianId, durationMin, start] = useWatch({ control, name: ['clinicianId', 'durationMin', 'start'] });
  const clinician = clinicians.find(({ id }) => id === clinicianId);
  const booking = { durationMin, start };
  // A year is incomplete while it is being typed.
  const isReady = Boolean(clinician && start) && Math.abs(start.getFullYear() - new Date(now).getFullYear()) < 100;
  const query = useListBusyPeriodsQuery(isReady ? { clinicianId, patientId, ...getBookingDays(booking) } : skipToken);

  return (
    <Card gap="lg" style={style}>
      <Stack>
        <Text headingLevel={2} variant="strong">
          {t('appointments.form.dayTitle')}
        </Text>
        <Text variant="detail">
          {isReady ? `${clinician.displayName} · ${formatDay(start, now)}` : t('appointments.form.dayPrompt')}
        </Text>
      </Stack>
      {isReady ? (
        <QueryState query={query}>
          {({ items }) => (
            <PeriodList booking={booking} periods={items.filter((period) => period.appointmentId !== appointmentId)} />
          )}
        </QueryState>
      ) : null}
    </Card>
  );
}
