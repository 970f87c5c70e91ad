import { sql } from '../src/database/sql.js';

/** Inserts unread copies of `letter`, each a day older than the last and titled "Letter N", without rendering them. */
export async function insertLetterCopies(database, letter, copyCount) {
  await database.queryRow(sql`
    WITH copies AS (SELECT gen_random_uuid() AS file_id, number FROM generate_series(1, ${copyCount}::integer) AS number),
      copied_files AS (
        INSERT INTO files (id, team_id, file_name, content, is_attached, uploaded_at)
        SELECT copies.file_id, team_id, file_name, content, true, uploaded_at FROM copies, files
        WHERE files.id = ${letter.file.id})
    INSERT INTO letters (patient_id, author_id, author_name, team_name, kind, title, body, file_id, has_attachment, sent_at)
    SELECT patient_id, author_id, author_name, team_name, kind, 'Letter ' || number, body, copies.file_id,
      has_attachment, sent_at - number * interval '24 hours'
    FROM copies, letters WHERE letters.id = ${letter.id}`);
}
