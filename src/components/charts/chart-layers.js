import { G, Line, Path, Text as SvgText } from 'react-native-svg';

import { buildDotsPath, buildLinePath, buildTrianglesPath } from '../../domain/chart-geometry';
import { colors, typography } from '../../theme';

export const SERIES_COLORS = ['primary', 'secondSeries'];
export const DEFAULT_THRESHOLD_TONE = 'warning';

const ROUND_STROKE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
const MIN_FULL_DOT_SPACING = 7;

function Label({ textScale, ...props }) {
  const { fontFamily, fontSize } = typography.caption;

  return <SvgText fill={colors.textSecondary} fontFamily={fontFamily} fontSize={fontSize * textScale} {...props} />;
}

function getTimeLabelAnchor(index, labelCount) {
  if (index === 0) {
    return 'start';
  }
  return index === labelCount - 1 ? 'end' : 'middle';
}

export function Axes({ layout: { plot, scaleY, valueTicks }, textScale, timeLabels }) {
  const labelSpacing = (plot.right - plot.left) / (timeLabels.length - 1);

  return (
    <G>
      {valueTicks.map((tick) => (
        <G key={tick}>
          <Line stroke={colors.neutralContainer} x1={plot.left} x2={plot.right} y1={scaleY(tick)} y2={scaleY(tick)} />
          <Label textScale={textScale} x={0} y={scaleY(tick) + 4}>
            {String(tick)}
          </Label>
        </G>
      ))}
      <Line stroke={colors.divider} x1={plot.left} x2={plot.right} y1={plot.bottom} y2={plot.bottom} />
      {timeLabels.map((label, index) => (
        <Label
          key={index}
          textAnchor={getTimeLabelAnchor(index, timeLabels.length)}
          textScale={textScale}
          x={plot.left + index * labelSpacing}
          y={plot.bottom + 30 * textScale}
        >
          {label}
        </Label>
      ))}
    </G>
  );
}

export function Threshold({ plot, textScale, threshold: { label, labelBox, tone = DEFAULT_THRESHOLD_TONE, y } }) {
  return (
    <G>
      <Line stroke={colors[tone]} strokeDasharray={[4, 4]} x1={plot.left} x2={plot.right} y1={y} y2={y} />
      {labelBox ? (
        <Label
          fill={colors[tone]}
          textAnchor={labelBox.anchor}
          textScale={textScale}
          x={labelBox.x}
          y={labelBox.bottom - 4}
        >
          {label}
        </Label>
      ) : null}
    </G>
  );
}

export function Series({ color, coordinates, plot }) {
  const isDense = (plot.right - plot.left) / coordinates.length < MIN_FULL_DOT_SPACING;
  const strokeProps = { ...ROUND_STROKE_PROPS, stroke: colors[color] };

  return (
    <G>
      <Path {...strokeProps} d={buildLinePath(coordinates)} strokeWidth={isDense ? 1.5 : 2} />
      <Path {...strokeProps} d={buildDotsPath(coordinates)} strokeWidth={isDense ? 3 : 6} />
    </G>
  );
}

export function FlagMarkers({ coordinates }) {
  return coordinates.length > 0 ? (
    <Path d={buildTrianglesPath(coordinates)} fill={colors.warningMarker} stroke={colors.surface} />
  ) : null;
}

export function SelectionMarker({ coordinates, plot }) {
  const [{ x }] = coordinates;
  const dotsProps = { ...ROUND_STROKE_PROPS, d: buildDotsPath(coordinates) };

  return (
    <G>
      <Line stroke={colors.outline} x1={x} x2={x} y1={plot.top - 8} y2={plot.bottom} />
      <Path {...dotsProps} stroke={colors.text} strokeOpacity={0.2} strokeWidth={22} />
    </G>
  );
}
