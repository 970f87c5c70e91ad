import { useWatch } from 'react-hook-form';

import { ChoiceField, DateTimeField, TextField } from '..';
import { formatStart } from '../../domain/appointments';
import { t } from '../../i18n';
import { MODE_ICONS } from './appointment-summary';

const DURATIONS_MIN = [10, 15, 20, 30, 45, 60, 90, 120];

const MODE_OPTIONS = Object.entries(MODE_ICONS).map(([value, icon]) => ({
  icon,
  label: t(`appointments.modes.${value}`),
  value,
}));

function listDurationOptions(appointment) {
  return [...new Set([...DURATIONS_MIN, ...(appointment ? [appointment.durationMin] : [])])]
    .sort((left, right) => left - right)
    .map((value) => ({ label: String(value), value }));
}

// A browser orders day and month by its own language, so the choice is repeated in words.
function describeStart(start, appointment, now) {
  return appointment && start.toISOString() !== appointment.start
    ? t('appointments.form.movedStart', {
        previousStart: formatStart(appointment.start, now),
        start: formatStart(start, now),
      })
    : formatStart(start, now);
}

export function AppointmentFields({ appointment, clinicians, control, now }) {
  const [mode, start] = useWatch({ control, name: ['mode', 'start'] });

  return (
    <>
      <DateTimeField
        control={control}
        hint={start ? describeStart(start, appointment, now) : null}
        label={t('appointments.form.start')}
        minimumDate={new Date(appointment ? Math.min(now, Date.parse(appointment.start)) : now)}
        name="start"
      />
      <ChoiceField
        isInline
        control={control}
        label={t('appointments.form.duration')}
        name="durationMin"
        options={listDurationOptions(appointment)}
      />
      <ChoiceField
        isInline
        control={control}
        label={t('appointments.form.clinician')}
        name="clinicianId"
        options={clinicians.map(({ displayName, id }) => ({ label: displayName, value: id }))}
      />
      <ChoiceField isInline control={control} label={t('appointments.form.mode')} name="mode" options={MODE_OPTIONS} />
      {mode === 'in_person' ? (
        <TextField
          control={control}
          hint={t('appointments.form.locationHint')}
          label={t('appointments.form.location')}
          name="location"
        />
      ) : null}
      <TextField
        isOptional
        multiline
        control={control}
        hint={t('appointments.form.notesHint')}
        label={t('appointments.form.notes')}
        name="notes"
      />
    </>
  );
}
