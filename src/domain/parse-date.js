import moment from 'moment';

const DAY_FIRST_FORMATS = ['D M YYYY', 'DD MM YYYY', 'DD M YYYY', 'D MM YYYY'];
const MONTH_NAME_FORMATS = ['D MMMM YYYY', 'DD MMMM YYYY', 'D MMM YYYY', 'DD MMM YYYY', 'MMMM D YYYY', 'MMM D YYYY'];
const FORMATS = [...DAY_FIRST_FORMATS, ...MONTH_NAME_FORMATS, 'YYYY MM DD', 'DDMMYYYY'];

/** Reads a date as typed in the UK. Returns `{ date }` as YYYY-MM-DD, or `{ error }`, a key of `common.form`. */
export function parseDate(text) {
  const normalizedText = text
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bof\b/, '')
    .replace(/\bsept\b/, 'sep')
    .replace(/[\s/.,–-]+/g, ' ')
    .trim();
  const date = moment(normalizedText, FORMATS, true);

  if (date.isValid()) {
    return { date: date.format('YYYY-MM-DD') };
  }
  return { error: /^\d{1,2} \w+ \d{2}$/.test(normalizedText) ? 'yearIncomplete' : 'dateInvalid' };
}
