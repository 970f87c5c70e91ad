import { useEffect } from 'react';

import { useUser } from '../hooks/use-user';
import { useGetCurrentUserQuery, useUpdateCurrentUserMutation } from '../store/api/user-api';

/** Keeps the signed-in user and their teams current, and reports a patient's time zone after each refetch. */
export function CurrentUserSync() {
  const { role, timeZone } = useUser();
  const { fulfilledTimeStamp } = useGetCurrentUserQuery();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();

  useEffect(() => {
    const deviceTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

    if (fulfilledTimeStamp && role === 'patient' && deviceTimeZone !== timeZone) {
      updateCurrentUser({ timeZone: deviceTimeZone });
    }
  }, [fulfilledTimeStamp, role, timeZone, updateCurrentUser]);

  return null;
}
