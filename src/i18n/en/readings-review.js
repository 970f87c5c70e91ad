export const readingsReview = {};
