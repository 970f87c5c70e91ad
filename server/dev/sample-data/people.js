import { addMilliseconds, DAY_MS } from '../../src/time.js';

const CLINICIANS = {
  amara: { displayName: 'Dr Amara Okafor', isAdmin: true },
  james: { displayName: 'James Whitfield' },
  priya: { displayName: 'Priya Nair' },
};

const PATIENTS = {
  margaret: { displayName: 'Margaret Hughes', dob: '1949-03-02', phone: '07700 900123' },
  tomasz: { displayName: 'Tomasz Bielski', dob: '1951-11-19', phone: '07700 900241' },
  sunita: { displayName: 'Sunita Rao', dob: '1962-06-07', phone: '07700 900358' },
  declan: { displayName: "Declan O'Neill", dob: '1944-01-23', phone: '07700 900467' },
  grace: { displayName: 'Grace Adeyemi', dob: '1958-09-30', phone: '07700 900572' },
  wei: { displayName: 'Wei Lin', dob: '1970-04-04', phone: '07700 900689' },
  sian: { displayName: 'Siân Pritchard', dob: '1955-12-14', phone: '07700 900714' },
  harold: { displayName: 'Harold Finch', dob: '1939-08-21' },
  fatima: { displayName: 'Fatima Al-Rashid', dob: '1967-02-11', phone: '07700 900836' },
  joao: { displayName: 'João Figueiredo', dob: '1973-10-05', phone: '07700 900945' },
  noah: { displayName: 'Noah Campbell', dob: '1988-05-17' },
};

async function createUsers(detailsByKey, createUser) {
  const users = {};

  for (const [key, details] of Object.entries(detailsByKey)) {
    users[key] = await createUser({ ...details, email: `${key}@example.org` });
  }
  return users;
}

/** Margaret has a full record, and Noah has nothing assigned. */
export async function seedPeople(server, now) {
  server.clock.setTime(addMilliseconds(now, -91 * DAY_MS));

  const team = await server.createTeam();
  const clinicians = await createUsers(CLINICIANS, (details) => server.createClinician(team, details));
  const patients = await createUsers(PATIENTS, (details) => server.createPatient(team, details));

  server.clock.reset();

  const { invitation } = await server.invitePatient(clinicians.amara, {
    displayName: 'Eleanor Brooks',
    dob: '1953-07-26',
    email: 'eleanor@example.org',
  });

  return { clinicians, invitation, patients, team };
}
