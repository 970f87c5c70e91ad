export const lettersFeature = {};
