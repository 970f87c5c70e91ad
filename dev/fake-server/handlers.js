import { randomUUID } from 'node:crypto';

export function buildError(status, code, message = 'Something went wrong. Please try again.') {
  return { body: { code, detail: 'from the fake server', message }, status };
}

const buildList = (items) => ({ body: { items, nextCursor: null } });

function startSession(tables, user) {
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };

  tables.userIdsByAccessToken.set(tokens.accessToken, user.id);
  tables.userIdsByRefreshToken.set(tokens.refreshToken, user.id);
  return { body: { ...tokens, user } };
}

/** By operationId: `(tables, { body, params, user }) => { status?, body }`. They store rows and apply no clinical rule. */
export const HANDLERS = {
  createReading(tables, { body, user }) {
    const storedReading = tables.readings.find((reading) => reading.id === body.id);
    const defaults = { flag: 'none', note: null, reviewedAt: null, syncedAt: new Date().toISOString(), value2: null };

    if (storedReading) {
      return { body: storedReading };
    }
    // The owner is the token's user, so a reading sent with another user's token shows up under that user.
    tables.readings.push({ ...defaults, ...body, patientId: user.id });
    return { body: tables.readings.at(-1), status: 201 };
  },

  getCurrentUser: (_tables, { user }) => ({ body: user }),

  getPatient: (tables, { params }) => ({ body: tables.users.find((user) => user.id === params.patientId) }),

  listMeasureAssignments: (tables, { params }) =>
    buildList(
      tables.assignments
        .filter((assignment) => assignment.patientId === params.patientId)
        .map((assignment) => ({
          ...assignment,
          recentReadings: tables.readings.filter((reading) => reading.assignmentId === assignment.id).toReversed(),
          unreviewedFlagCount: 0,
        })),
    ),

  listReadings: (tables, { params }) =>
    buildList(tables.readings.filter((reading) => reading.patientId === params.patientId).toReversed()),

  refreshSession(tables, { body }) {
    const user = tables.users.find(({ id }) => id === tables.userIdsByRefreshToken.get(body.refreshToken));

    return user ? startSession(tables, user) : buildError(401, 'refresh_refused');
  },

  signIn(tables, { body }) {
    const user = tables.users.find(({ email }) => email === body.email);

    return user
      ? startSession(tables, user)
      : buildError(401, 'credentials_incorrect', 'Check your email and password');
  },
};
