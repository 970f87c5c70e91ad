import { parseArgs } from 'node:util';

import { loadDatabaseUrl } from '../config.js';
import { createDatabase } from '../database/database.js';
import { verifyDatabase } from '../database/migrations.js';
import { issueInvitation } from '../invitations/invitations.js';
import { createLogger } from '../logger.js';
import { insertTeam, insertUser } from '../users/queries.js';
import { parseUserDetails } from '../users/rules.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const options = { email: { type: 'string' }, name: { type: 'string' }, team: { type: 'string' } };
  const { values } = parseArgs({ options });
  const missingOption = Object.keys(options).find((name) => !values[name]?.trim());

  if (missingOption) {
    throw new Error(`--${missingOption} is required. Usage: npm run create-admin -- --email E --name N --team T`);
  }

  const now = new Date();
  const details = parseUserDetails({ displayName: values.name, email: values.email }, now);
  const databaseUrl = loadDatabaseUrl(process.env);

  await verifyDatabase(databaseUrl);

  const database = createDatabase({ databaseUrl, logger: createLogger() });
  const { code, temporaryPassword } = await database.runTransaction(async (transaction) => {
    const team = await insertTeam(transaction, { name: values.team.trim() });
    const admin = await insertUser(transaction, { ...details, isAdmin: true, role: 'clinician', teamId: team.id }, now);

    return issueInvitation(transaction, { createdBy: null, now, userId: admin.id });
  });

  await database.close();
  console.log('Open the clinician view, choose "I have an invitation" and enter these within 14 days:');
  console.log(JSON.stringify({ code, temporaryPassword }));
});
