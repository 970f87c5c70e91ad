import { getFocusedRouteNameFromRoute } from '@react-navigation/native';

import { ROUTES } from '../../navigation/routes';

/** `state` is the state of the clinician's stack navigator. */
export function isClinicShown({ index, routes }) {
  return routes[index].name === ROUTES.tabs && getFocusedRouteNameFromRoute(routes[index]) === ROUTES.clinic;
}
