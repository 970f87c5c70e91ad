export const questionnairesFeature = {};
