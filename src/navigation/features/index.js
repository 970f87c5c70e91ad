import { appointmentsFeature } from './appointments';
import { callFeature } from './call';
import { coreFeature } from './core';
import { lettersFeature } from './letters';
import { monitoringFeature } from './monitoring';
import { questionnairesFeature } from './questionnaires';
import { readingsReviewFeature } from './readings-review';
import { recoveryFeature } from './recovery';
import { selfManagementFeature } from './self-management';
import { settingsFeature } from './settings';
import { teamFeature } from './team';

/**
 * A feature has any of:
 * - `authScreens`, `patientScreens`, `clinicianScreens`: stack screens, as `{ name, component, path?, options? }`
 * - `patientComponents`, `clinicianComponents`: mounted over the stack for the whole login, with its `navigation` and
 *   `state`. They keep the cache fresh, react to notifications or draw an overlay.
 */
const FEATURES = [
  appointmentsFeature,
  callFeature,
  coreFeature,
  lettersFeature,
  monitoringFeature,
  questionnairesFeature,
  readingsReviewFeature,
  recoveryFeature,
  selfManagementFeature,
  settingsFeature,
  teamFeature,
];

export function collectFeatureEntries(entryName) {
  return FEATURES.flatMap((feature) => feature[entryName] ?? []);
}

export function FeatureComponents({ entryName, ...props }) {
  return collectFeatureEntries(entryName).map((Component, index) => <Component key={index} {...props} />);
}
