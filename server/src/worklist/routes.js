import { auditListedItems, countItems, listItems } from './queries.js';

export function createWorklistRoutes({ clock, config, database }) {
  const buildScope = (actor) => ({ clinicTimeZone: config.clinicTimeZone, now: clock.now(), teamIds: actor.teamIds });

  return {
    async listWorklistItems({ actor, query }, response) {
      const scope = buildScope(actor);
      const page = await listItems(database, scope, query);

      await auditListedItems(database, { actor, items: page.items, now: scope.now });
      response.json(page);
    },

    async countWorklistItems({ actor }, response) {
      response.json({ items: await countItems(database, buildScope(actor)), nextCursor: null });
    },
  };
}
