import { StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { SERIES_COLORS } from './chart-layers';

export function ChartLegend({ hasFlags, seriesLabels }) {
  const entries = [
    ...seriesLabels.map((label, index) => ({ color: SERIES_COLORS[index], icon: 'circle', label })),
    ...(hasFlags ? [{ color: 'warningMarker', icon: 'triangle', label: t('monitoring.chart.outsideRange') }] : []),
  ];

  return entries.length > 0 ? (
    <Row wrap style={styles.legend}>
      {entries.map(({ color, icon, label }) => (
        <Row key={label} gap="xs">
          <Icon color={color} name={icon} size={10} />
          <Text variant="detail">{label}</Text>
        </Row>
      ))}
    </Row>
  ) : null;
}

const styles = StyleSheet.create({ legend: { columnGap: spacing.md } });
