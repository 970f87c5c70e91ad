import { G, Line, Path, Text as SvgText } from 'react-native-svg';

import { buildDotsPath, buildLinePath, buildTrianglesPath } from '../../domain/chart-geometry';
import { colors, typography } from '../../theme';

export const SERIES_COLORS = ['primary', 'secondSeries'];

const FONT_PROPS = { fontFamily: typography.caption.fontFamily, fontSize: typography.caption.fontSize };
const ROUND_STROKE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
const MIN_FULL_DOT_SPACING = 7;

function getTimeLabelAnchor(index, labelCount) {
  if (index === 0) {
    return 'start';
  }
  return index === labelCount - 1 ? 'end' : 'middle';
}

export function Axes({ layout: { plot, scaleY, valueTicks }, timeLabels }) {
  const labelSpacing = (plot.right - plot.left) / (timeLabels.length - 1);

  return (
    <G>
      {valueTicks.map((tick) => (
        <G key={tick}>
          <Line stroke={colors.neutralContainer} x1={plot.left} x2={plot.right} y1={scaleY(tick)} y2={scaleY(tick)} />
          <SvgText {...FONT_PROPS} fill={colors.textSecondary} x={0} y={scaleY(tick) + 4}>
            {String(tick)}
          </SvgText>
        </G>
      ))}
      {timeLabels.map((label, index) => (
        <SvgText
          key={index}
          {...FONT_PROPS}
          fill={colors.textSecondary}
          textAnchor={getTimeLabelAnchor(index, timeLabels.length)}
          x={plot.left + index * labelSpacing}
          y={plot.bottom + 30}
        >
          {label}
        </SvgText>
      ))}
    </G>
  );
}

export function Threshold({ plot, threshold: { label, labelBox, tone = 'warning', y } }) {
  return (
    <G>
      <Line stroke={colors[tone]} strokeDasharray={[4, 4]} x1={plot.left} x2={plot.right} y1={y} y2={y} />
      <SvgText {...FONT_PROPS} fill={colors[tone]} textAnchor={labelBox.anchor} x={labelBox.x} y={labelBox.bottom - 4}>
        {label}
      </SvgText>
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
