import { useCountWorklistItemsQuery, WORKLIST_POLLING } from '../store/api/worklist-api';

export function useWorklistCount() {
  const { currentData: counts = {} } = useCountWorklistItemsQuery(undefined, WORKLIST_POLLING);

  return Object.values(counts).reduce((total, count) => total + count, 0);
}
