import { useWindowDimensions } from 'react-native';

import { spacing } from '../theme';
import { useUser } from './use-user';

const WIDE_WIDTH = 1_000;
const TABLET_WIDTH = 700;
const NARROW_WIDTH = 340;

/** `isWide` is a clinician's landscape tablet. `isCramped` is a very small phone or large text: stack rows vertically. */
export function useLayout() {
  const { fontScale, width } = useWindowDimensions();
  const isClinician = useUser()?.role === 'clinician';

  return {
    gutter: isClinician && width >= TABLET_WIDTH ? spacing.xl : spacing.lg,
    isClinician,
    isCramped: width / fontScale < NARROW_WIDTH,
    isWide: isClinician && width / fontScale >= WIDE_WIDTH,
  };
}
