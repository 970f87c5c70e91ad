import { StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { DEFAULT_THRESHOLD_TONE, SERIES_COLORS } from './chart-layers';

/** `thresholds` are those with no room for a label in the plot. */
export function ChartLegend({ hasFlags, seriesLabels, thresholds }) {
  const entries = [
    ...seriesLabels.map((label, index) => ({ color: SERIES_COLORS[index], icon: 'circle', label })),
    ...(hasFlags ? [{ color: 'warningMarker', icon: 'triangle', label: t('monitoring.chart.outsideRange') }] : []),
    ...thresholds.map(({ label, tone = DEFAULT_THRESHOLD_TONE }) => ({
      color: tone,
      icon: 'dots-horizontal',
      iconSize: 18,
      label,
    })),
  ];

  return entries.length > 0 ? (
    <Row wrap style={styles.legend}>
      {entries.map(({ color, icon, iconSize = 10, label }) => (
        <Row key={label} gap="xs">
          <Icon color={color} name={icon} size={iconSize} />
          <Text variant="detail">{label}</Text>
        </Row>
      ))}
    </Row>
  ) : null;
}

const styles = StyleSheet.create({ legend: { columnGap: spacing.md } });
