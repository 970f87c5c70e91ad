import { stringify } from 'csv-stringify/sync';

import { formatLocalTime } from '../local-time.js';

const FLAG_LABELS = { high: 'High', low: 'Low', none: '' };
const CSV_OPTIONS = { quoted_string: true, record_delimiter: 'windows' };

const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
// What a spreadsheet converts to a number, date, time or boolean, such as "007", "1/2", "3 Jan", "8am" or "true".
const CONVERTIBLE_PATTERN =
  /^([\s\d.,:/()%£$€+-]|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}|[ap]m|e|true|false)+$/i;
const MAX_CONVERTIBLE_LENGTH = 30;

/** A leading apostrophe stops a spreadsheet from running or converting the text. */
function protectText(text) {
  const isConvertible =
    text?.length <= MAX_CONVERTIBLE_LENGTH && /\d|^(true|false)$/i.test(text) && CONVERTIBLE_PATTERN.test(text);

  return isConvertible || FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

function listColumns(patient, timeZone) {
  const name = protectText(patient.displayName);
  const identifier = patient.patientIdentifier.replace(/^(\d{3})(\d{3})/, '$1 $2 ');
  const formatTime = (instant) => instant && formatLocalTime(instant, timeZone);

  return Object.entries({
    Patient: () => name,
    'NHS number': () => identifier,
    Taken: (reading) => formatTime(reading.takenAt),
    'Time zone': () => timeZone,
    Measure: (reading) => protectText(reading.label),
    Value: (reading) => reading.value1,
    Diastolic: (reading) => reading.value2,
    Unit: (reading) => protectText(reading.unit),
    Flag: (reading) => FLAG_LABELS[reading.flag],
    Note: (reading) => protectText(reading.note),
    'Entered in error': (reading) => (reading.enteredInErrorAt ? 'Yes' : 'No'),
    'Error reason': (reading) => protectText(reading.enteredInErrorReason),
    'Low alert': (reading) => reading.lowAlert,
    'High alert': (reading) => reading.highAlert,
    'Diastolic low alert': (reading) => reading.diastolicLowAlert,
    'Diastolic high alert': (reading) => reading.diastolicHighAlert,
    Received: (reading) => formatTime(reading.syncedAt),
    Reviewed: (reading) => formatTime(reading.reviewedAt),
    'Taken (UTC)': (reading) => reading.takenAt,
  });
}

export async function* generateCsv({ batches, patient, timeZone }) {
  const columns = listColumns(patient, timeZone);
  const buildRow = (reading) => columns.map(([, getValue]) => getValue(reading));

  // Excel reads a file without the byte order mark in a legacy encoding.
  yield stringify([columns.map(([heading]) => heading)], { ...CSV_OPTIONS, bom: true });
  for await (const readings of batches) {
    yield stringify(readings.map(buildRow), CSV_OPTIONS);
  }
}
