import { sql } from '../database/sql.js';

export const healthFeature = {
  createRoutes: ({ database }) => ({
    async getHealth(_request, response) {
      await database.queryRow(sql`SELECT 1`);
      response.json({ status: 'ok' });
    },
  }),
};
