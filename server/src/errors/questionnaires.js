export const questionnaireErrors = {};
