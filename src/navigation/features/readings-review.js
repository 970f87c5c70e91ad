export const readingsReviewFeature = {};
