import { randomUUID } from 'node:crypto';

const TEAM = {
  id: randomUUID(),
  monitoringHours: 'Monday to Friday, 9am to 5pm',
  name: 'Riverside care team',
  phone: '020 7946 0123',
};

export function createTables() {
  return {
    assignments: [],
    readings: [],
    userIdsByAccessToken: new Map(),
    userIdsByRefreshToken: new Map(),
    users: [],
  };
}

export function addUser(tables, fields) {
  const user = {
    createdAt: new Date().toISOString(),
    displayName: 'Margaret Hughes',
    dob: '1949-03-02',
    email: `user${tables.users.length}@example.org`,
    id: randomUUID(),
    isAdmin: false,
    patientIdentifier: '9990000018',
    phone: null,
    role: 'patient',
    status: 'active',
    teamIds: [TEAM.id],
    teams: [TEAM],
    timeZone: 'Europe/London',
    ...fields,
  };

  tables.users.push(user);
  return user;
}

export function addAssignment(tables, patient, fields) {
  const assignment = {
    activatedAt: patient.createdAt,
    active: true,
    createdAt: patient.createdAt,
    decimalPlaces: 1,
    frequency: 'daily',
    highAlert: null,
    id: randomUUID(),
    label: 'Weight',
    lowAlert: null,
    maxValue: 350,
    minValue: 20,
    patientId: patient.id,
    type: 'weight',
    unit: 'kg',
    ...fields,
  };

  tables.assignments.push(assignment);
  return assignment;
}
