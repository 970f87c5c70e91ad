import { onTestFinished } from 'vitest';

import { runStatement } from '../../dev/postgres.js';

/** Makes every audit INSERT fail with `sqlState`. Returns the function that ends the fault, as the test's end does. */
export async function failAuditInserts({ databaseUrl }, sqlState = '53100') {
  const removeFault = () => runStatement(databaseUrl, 'DROP FUNCTION IF EXISTS fail_audit_insert CASCADE');

  await runStatement(
    databaseUrl,
    `CREATE FUNCTION fail_audit_insert() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE SQLSTATE '${sqlState}'; END $$;
    CREATE TRIGGER fail_audit_insert BEFORE INSERT ON audit_events EXECUTE FUNCTION fail_audit_insert()`,
  );
  onTestFinished(removeFault);
  return removeFault;
}
