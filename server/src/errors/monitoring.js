import { defineFieldError } from './api-error.js';

export const monitoringErrors = {
  measureAlreadyAssigned: defineFieldError(
    409,
    'measure_already_assigned',
    'type',
    'This patient already records this measure',
  ),
};
