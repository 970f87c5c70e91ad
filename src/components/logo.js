import Svg, { Path } from 'react-native-svg';

import { colors } from '../theme';

export function Logo({ color = 'onPrimary', size = 28 }) {
  return (
    <Svg aria-hidden height={size} viewBox="0 0 48 48" width={size}>
      <Path
        d="M6 21 24 6l18 15v17a4 4 0 0 1-4 4H10a4 4 0 0 1-4-4z M13 30h6l3-7 5 12 3-5h5"
        fill="none"
        stroke={colors[color]}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={3.5}
      />
    </Svg>
  );
}
