import Svg, { Path } from 'react-native-svg';

import { buildDotsPath, buildLinePath, computeExtent, createScale } from '../../domain/chart-geometry';
import { colors } from '../../theme';

const INSET = 5;

/** The trend of `values`, oldest first. Decorative; renders nothing for fewer than two. */
export function Sparkline({ height = 44, values, width = 112 }) {
  if (values.length < 2) {
    return null;
  }

  const scaleX = createScale([0, values.length - 1], [INSET, width - INSET]);
  const scaleY = createScale(computeExtent(values), [height - INSET, INSET]);
  const coordinates = values.map((value, index) => ({ x: scaleX(index), y: scaleY(value) }));
  const strokeProps = { fill: 'none', stroke: colors.primary, strokeLinecap: 'round', strokeLinejoin: 'round' };

  return (
    <Svg aria-hidden height={height} width={width}>
      <Path {...strokeProps} d={buildLinePath(coordinates)} strokeWidth={2} />
      <Path {...strokeProps} d={buildDotsPath(coordinates.slice(-1))} strokeWidth={8} />
    </Svg>
  );
}
