import { useSelector } from 'react-redux';

import { selectUnreadLetterCount } from '../store/letters-slice';

export function useUnreadLetterCount() {
  return useSelector(selectUnreadLetterCount);
}
