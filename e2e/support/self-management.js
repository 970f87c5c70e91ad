import { sql } from '../../server/src/database/sql.js';
import { getButton } from './locators.js';

export const VIDEO_URL = 'https://example.org/videos/knee-exercises.mp4';

const SAMPLE_RATE = 8_000;

/** Two minutes of silence as a WAV file, which a video element plays like any other media. */
function buildMediaFile() {
  const samples = Buffer.alloc(120 * SAMPLE_RATE, 128);
  const header = Buffer.from('RIFF....WAVEfmt \x10\0\0\0\x01\0\x01\0........\x01\0\x08\0data....', 'latin1');

  header.writeUInt32LE(header.length - 8 + samples.length, 4);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE, 28);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

/** Answers `VIDEO_URL` inside the browser, so that no request leaves it. The latest call decides the answer. */
export function routeVideo(page, { isAvailable }) {
  return page.route(VIDEO_URL, (route) =>
    isAvailable ? route.fulfill({ body: buildMediaFile(), contentType: 'audio/wav' }) : route.abort(),
  );
}

/** From any patient tab. `section` is Guides, Goals or Diary. */
export async function openSelfManagement(phone, section) {
  await phone.getByRole('tab', { name: 'More' }).click();
  await getButton(phone, /^Self-management/).click();
  await phone.getByRole('tab', { name: section }).click();
}

export async function choosePdf(tablet, name, buffer) {
  const chooserPromise = tablet.waitForEvent('filechooser');

  await getButton(tablet, /^Choose/).click();
  await (await chooserPromise).setFiles({ buffer, mimeType: 'application/pdf', name });
}

/** Stores entries whose notes run from "Entry 1" (yesterday) to "Entry `count`", one a day. */
export function insertDiaryEntries({ clock, database }, patient, count) {
  return database.queryRow(sql`
    INSERT INTO diary_entries (patient_id, id, date, symptoms, severity, text, entered_offline, synced_at)
    SELECT ${patient.id}, gen_random_uuid(), ${clock.now()}::timestamptz::date - number, '{Pain}', number % 11,
      'Entry ' || number, false, ${clock.now()}
    FROM generate_series(1, ${count}::integer) AS number`);
}
