import * as v from 'valibot';

import { isTimeZone } from '../config.js';
import { errors } from '../errors/index.js';
import { normalizeTypedText, removeSeparators } from '../typed-text.js';

const EARLIEST_DOB = '1900-01-01';
const EMAIL_SCHEMA = v.pipe(v.string(), v.rfcEmail(), v.regex(/@.+\../));

/** Also accepts a phone keyboard's curly apostrophe, a copied link and "Name <address>". */
export function normalizeEmail(text) {
  return normalizeTypedText(text)
    .trim()
    .toLowerCase()
    .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/, '')
    .replace(/[‘’]/g, "'");
}

/** Modulus 11 check digit of the first nine digits. 10 means that no valid identifier has this prefix. */
export function computeCheckDigit(digits) {
  const sum = [...digits.slice(0, 9)].reduce((total, digit, index) => total + Number(digit) * (10 - index), 0);

  return (11 - (sum % 11)) % 11;
}

const FIELD_PARSERS = {
  displayName: (name) => name.normalize('NFC').trim().replace(/\s+/g, ' '),

  dob(dob, now) {
    if (dob < EARLIEST_DOB || dob > now.toISOString().slice(0, 10)) {
      throw errors.fieldInvalid('dob', 'Enter a date of birth in the past', `dob ${dob} is before 1900 or after today`);
    }
    return dob;
  },

  email(text) {
    const email = normalizeEmail(text);

    if (!v.is(EMAIL_SCHEMA, email)) {
      throw errors.fieldInvalid('email', 'Enter an email address like name@example.org', 'email is not an address');
    }
    return email;
  },

  patientIdentifier(text) {
    const digits = removeSeparators(text);

    if (!/^\d{10}$/.test(digits)) {
      throw errors.fieldInvalid(
        'patientIdentifier',
        'An NHS number has 10 digits',
        'patientIdentifier is not 10 digits',
      );
    }
    if (computeCheckDigit(digits) !== Number(digits[9])) {
      throw errors.fieldInvalid(
        'patientIdentifier',
        'This is not a valid NHS number. Check each digit.',
        'patientIdentifier fails the modulus 11 check',
      );
    }
    return digits;
  },

  phone(text) {
    const phone = normalizeTypedText(text ?? '').trim() || null;

    if (phone && !/^\+?\d{3,15}$/.test(removeSeparators(phone).replace(/[().]/g, ''))) {
      throw errors.fieldInvalid('phone', 'Enter a phone number like 07700 900123', 'phone must have 3 to 15 digits');
    }
    return phone;
  },

  timeZone(timeZone) {
    if (!isTimeZone(timeZone)) {
      throw errors.fieldInvalid('timeZone', 'Check your time zone', `timeZone ${timeZone} is not an IANA time zone`);
    }
    return timeZone;
  },
};

/** Validates and normalises whichever personal details `input` has, and omits its other keys. */
export function parseUserDetails(input, now) {
  return Object.fromEntries(
    Object.entries(FIELD_PARSERS)
      .filter(([field]) => input[field] !== undefined)
      .map(([field, parseField]) => [field, parseField(input[field], now)]),
  );
}
