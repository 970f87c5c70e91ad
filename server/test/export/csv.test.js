import { expect, test } from 'vitest';

import { exportCsvRows, requestExport } from '../support/export.js';
import { createMonitoredPatient, markReadingInError, saveReading } from '../support/monitoring.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function exportNote(note) {
  const group = await createMonitoredPatient(server);

  await saveReading(group, { note });
  return (await exportCsvRows(group.patient))[0].Note;
}

test('is a UTF-8 attachment with a byte order mark and CRLF line ends', async () => {
  const { patient } = await server.createCareGroup();
  const { headers, text } = await requestExport(patient, patient, 'format=csv');

  expect(headers['content-type']).toBe('text/csv; charset=utf-8');
  expect(headers['content-disposition']).toMatch(/^attachment; filename="?readings.csv/);
  expect(text).toMatch(/^\uFEFF"Patient",.*\r\n$/);
});

test("writes a reading with its time in the patient's zone", async () => {
  const group = await createMonitoredPatient(server, { highAlert: 160, type: 'bp' });

  await saveReading(group, { takenAt: '2025-06-14T23:30:00Z', value1: 172, value2: 95 });

  expect(await exportCsvRows(group.patient)).toMatchObject([
    {
      Diastolic: '95',
      'Entered in error': 'No',
      Flag: 'High',
      'High alert': '160',
      'NHS number': expect.stringMatching(/^999 \d{3} \d{4}$/),
      Taken: '2025-06-15 00:30:00',
      'Taken (UTC)': '2025-06-14T23:30:00.000Z',
      Unit: 'mmHg',
      Value: '172',
    },
  ]);
});

test.each(['Said "fine", then slept', 'Line one\nline two', 'Siân 😀 36°C', '2 tablets at 8am', 'May'])(
  'keeps the note %j unchanged',
  async (note) => {
    expect(await exportNote(note)).toBe(note);
  },
);

test.each(['=1+1', '+44 20', '- dizzy', '@SUM(A1)', '＝1', '007', '1/2', '3 Jan', '8am', '1e5', '50%', 'true'])(
  'marks the note %j as text',
  async (note) => {
    expect(await exportNote(note)).toBe(`'${note}`);
  },
);

test("marks a custom measure's label and unit as text, and leaves its negative value a number", async () => {
  const definition = { label: '=Balance', maxValue: 10, minValue: -10, type: 'custom', unit: '+/-' };
  const group = await createMonitoredPatient(server, definition);

  await saveReading(group, { value1: -1.25 });

  expect(await exportCsvRows(group.patient)).toMatchObject([{ Measure: "'=Balance", Unit: "'+/-", Value: '-1.25' }]);
});

test('marks a reading entered in error', async () => {
  const group = await createMonitoredPatient(server);

  await markReadingInError(group.patient, await saveReading(group), '=wrong');

  expect(await exportCsvRows(group.patient)).toMatchObject([{ 'Entered in error': 'Yes', 'Error reason': "'=wrong" }]);
});
