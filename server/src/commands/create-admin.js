import { parseArgs } from 'node:util';

import { loadDatabaseUrl } from '../config.js';
import { createDatabase } from '../database/database.js';
import { verifyDatabase } from '../database/migrations.js';
import { issueInvitation } from '../invitations/invitations.js';
import { createLogger } from '../logger.js';
import { insertTeam, insertUser, lockInvitedUser } from '../users/queries.js';
import { parseUserDetails } from '../users/rules.js';
import { runCommand } from './run-command.js';

const OPTIONS = {
  email: { type: 'string' },
  name: { type: 'string' },
  resend: { type: 'boolean' },
  team: { type: 'string' },
};
const USAGE = 'Usage: npm run create-admin -- --email E (--name N --team T | --resend)';

async function createAdmin(transaction, details, teamName, now) {
  const team = await insertTeam(transaction, { name: teamName.trim() });

  return insertUser(transaction, { ...details, isAdmin: true, role: 'clinician', teamId: team.id }, now);
}

async function lockInvitedAdmin(transaction, email) {
  const user = await lockInvitedUser(transaction, email);

  if (!user?.isAdmin) {
    throw new Error(`--email ${email} does not belong to an admin with status invited`);
  }
  return user;
}

await runCommand(async () => {
  const { values } = parseArgs({ options: OPTIONS });
  const missingOption = (values.resend ? ['email'] : ['email', 'name', 'team']).find((name) => !values[name]?.trim());

  if (missingOption) {
    throw new Error(`--${missingOption} is required. ${USAGE}`);
  }

  const now = new Date();
  const details = parseUserDetails({ displayName: values.name, email: values.email }, now);
  const databaseUrl = loadDatabaseUrl(process.env);

  await verifyDatabase(databaseUrl);

  const database = createDatabase({ databaseUrl, logger: createLogger() });
  const { code, temporaryPassword } = await database.runTransaction(async (transaction) => {
    const admin = values.resend
      ? await lockInvitedAdmin(transaction, details.email)
      : await createAdmin(transaction, details, values.team, now);

    return issueInvitation(transaction, { createdBy: null, now, userId: admin.id });
  });

  await database.close();
  console.log('Open the clinician view, choose "I have an invitation" and enter these within 14 days:');
  console.log(JSON.stringify({ code, temporaryPassword }));
});
