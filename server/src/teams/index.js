export const teamsFeature = {};
