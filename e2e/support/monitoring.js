import { sql } from '../../server/src/database/sql.js';
import { callFake, expect, getVisibleText } from './fixtures.js';
import { getButton } from './locators.js';

export const READINGS_URL_PATTERN = /\/readings$/;
export const OUT_OF_RANGE_NOTICE =
  'This reading is outside the range your team set. If you feel unwell, contact your healthcare provider or emergency services.';

export async function openMeasure(phone, label) {
  await phone.getByRole('tab', { name: 'Monitoring' }).click();
  await getButton(phone, new RegExp(`^${label}`)).click();
}

/** Fills the open Add reading form, whose first inputs are the values. */
export async function fillReading(phone, values) {
  await getButton(phone, 'Save reading').waitFor();
  for (const [index, value] of values.entries()) {
    await phone.getByRole('textbox').nth(index).fill(value);
  }
}

export async function saveReading(phone, values) {
  await fillReading(phone, values);
  await getButton(phone, 'Save reading').click();
}

/** Saves a reading through its task on Home. */
export async function saveDueReading(phone, label, values) {
  await getButton(phone, `Add ${label}`).click();
  await saveReading(phone, values);
}

/** Makes the API refuse new readings with `message`. Resolves to a function that undoes it. */
export async function refuseReadings(phone, message) {
  await phone.route(READINGS_URL_PATTERN, (route) =>
    route.fulfill({
      headers: { 'Server-Time': new Date().toISOString() },
      json: { code: 'field_invalid', detail: 'scripted refusal', message },
      status: 422,
    }),
  );
  return () => phone.unroute(READINGS_URL_PATTERN);
}

export function waitForText(page, text) {
  return getVisibleText(page, text).first().waitFor();
}

/** Returns to the foreground, which cuts the queue's backoff short, until the notice has `title`. */
export function waitForNotSentNotice(phone, title) {
  return expect(async () => {
    await callFake(phone, 'appState', 'setState', 'active');
    await expect(getVisibleText(phone, title)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

/** Stores `count` blood pressure readings, `intervalHours` apart, the latest that long ago. */
export function insertReadingHistory(server, assignment, { count, flag = 'none', intervalHours }) {
  return server.database.queryRows(sql`
    INSERT INTO readings (id, patient_id, assignment_id, value1, value2, taken_at, synced_at, flag, entered_offline)
    SELECT gen_random_uuid(), ${assignment.patientId}, ${assignment.id},
      120 + position % 30, 70 + position % 17, taken_at, taken_at, ${flag}, false
    FROM generate_series(1, ${count}::int) AS position,
      LATERAL (SELECT ${server.clock.now()}::timestamptz - position * ${intervalHours}::float * interval '1 hour'
        AS taken_at) AS times`);
}
