import { startLocalServer } from '../local-server.js';
import { TEST_PASSWORD } from '../user-factory.js';
import { seedAppointments } from './appointments.js';
import { seedLetters } from './letters.js';
import { seedMonitoring } from './monitoring.js';
import { seedPeople } from './people.js';
import { seedQuestionnaires } from './questionnaires.js';
import { seedRecovery } from './recovery.js';
import { seedSelfManagement } from './self-management.js';

const SEED_FUNCTIONS = [
  seedMonitoring,
  seedAppointments,
  seedRecovery,
  seedQuestionnaires,
  seedLetters,
  seedSelfManagement,
];

/** Creates the sample records through the API of `server`, moving its clock to date them. Returns the people. */
export async function seedSampleData(server) {
  const now = new Date();
  const people = await seedPeople(server, now);

  for (const seed of SEED_FUNCTIONS) {
    await seed({ ...people, clock: server.clock, now });
    server.clock.reset();
  }
  return people;
}

/** Seeds an empty, migrated database and returns the test logins. */
export async function loadSampleData(databaseUrl) {
  const server = await startLocalServer(databaseUrl, { environment: { RATE_LIMIT_PER_MINUTE: '1000000' } });

  try {
    const { clinicians, invitation, patients } = await seedSampleData(server);
    const describeLogin = (description, user) => ({ description, secret: TEST_PASSWORD, username: user.email });

    return [
      describeLogin('Clinician and admin', clinicians.amara),
      describeLogin('Clinician', clinicians.james),
      describeLogin('Patient with 90 days of history', patients.margaret),
      describeLogin('New patient', patients.noah),
      {
        description: 'Invite code and temporary password',
        secret: invitation.temporaryPassword,
        username: invitation.code,
      },
    ];
  } finally {
    await server.stop();
  }
}
