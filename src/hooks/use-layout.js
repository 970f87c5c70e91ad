import { useWindowDimensions } from 'react-native';

import { spacing } from '../theme';
import { useServices } from './use-runtime';
import { useUser } from './use-user';

const WIDE_WIDTH = 1_000;
const TABLET_WIDTH = 700;
const PHONE_WIDTH = 480;
const SHORT_HEIGHT = 560;
const NARROW_WIDTH = 340;
const LARGE_TEXT_WIDTH = 260;

/**
 * - `isWide`: a clinician's landscape tablet
 * - `isPhoneWidth`: too narrow for the clinician's rail beside the screen
 * - `isCramped`: a very small phone, enlarged text or a clinician's screen at a phone's width; stack rows vertically
 * - `isShort`: a low window or enlarged text; fix little above a list
 * - `hasLargeText`: a long word barely fits a line; drop decorative icons
 */
export function useLayout() {
  const dimensions = useWindowDimensions();
  const { height, width } = dimensions;
  const fontScale = useServices().getFontScale?.() ?? dimensions.fontScale;
  const isClinician = useUser()?.role === 'clinician';
  const isPhoneWidth = width <= PHONE_WIDTH;

  return {
    fontScale,
    gutter: isClinician && width >= TABLET_WIDTH ? spacing.xl : spacing.lg,
    hasLargeText: width / fontScale < LARGE_TEXT_WIDTH,
    isClinician,
    isCramped: width / fontScale < NARROW_WIDTH || (isClinician && isPhoneWidth),
    isPhoneWidth,
    isShort: height / fontScale < SHORT_HEIGHT,
    isWide: isClinician && width / fontScale >= WIDE_WIDTH,
  };
}
