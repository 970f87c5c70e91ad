import * as v from 'valibot';

import { buildAppointmentSchema, buildAppointmentValues } from './appointment-form';

const NOW = Date.parse('2027-03-10T09:00:00Z');

function parseValues(values, storedStart) {
  const schema = buildAppointmentSchema({ getNow: () => NOW, storedStart });
  const defaults = { ...buildAppointmentValues(undefined, 'clinician'), start: new Date('2027-03-19T14:30:00Z') };
  const { issues, output } = v.safeParse(schema, { ...defaults, ...values }, { abortPipeEarly: true });

  return { invalidFields: Object.keys(v.flatten(issues ?? []).nested ?? {}).sort(), output };
}

test('reports a missing start and location together', () => {
  expect(parseValues({ mode: 'in_person', start: null }).invalidFields).toEqual(['location', 'start']);
});

test('drops the location of an appointment that is not in person', () => {
  expect(parseValues({ location: 'Room 4', mode: 'phone' }).output.location).toBeNull();
});

test("drops the seconds of a picker's value", () => {
  expect(parseValues({ start: new Date('2027-03-19T14:30:41Z') }).output.start).toBe('2027-03-19T14:30:00.000Z');
});

test('refuses an appointment that would have ended', () => {
  expect(parseValues({ start: new Date('2027-03-10T08:40:00Z') }).invalidFields).toEqual(['start']);
});

test('keeps the stored start of an edited appointment, even in the past', () => {
  const storedStart = '2027-03-10T08:35:20.000Z';

  expect(parseValues({ start: new Date(storedStart) }, storedStart)).toMatchObject({
    invalidFields: [],
    output: { start: storedStart },
  });
});
