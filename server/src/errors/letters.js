export const letterErrors = {};
