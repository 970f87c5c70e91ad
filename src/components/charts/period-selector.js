import { MAX_CHART_DAY_COUNT } from '../../domain/chart-geometry';
import { t } from '../../i18n';
import { SegmentedControl } from '../segmented-control';

export const DEFAULT_DAY_COUNT = 30;

const OPTIONS = [7, 30, MAX_CHART_DAY_COUNT].map((count) => ({
  label: t('monitoring.chart.dayCount', { count }),
  value: count,
}));

/** Chooses the last 7, 30 or 90 days. `getPeriodStart` gives the first instant of a period. */
export function PeriodSelector({ dayCount, onChange, ...props }) {
  return (
    <SegmentedControl
      label={t('monitoring.chart.period')}
      options={OPTIONS}
      value={dayCount}
      onChange={onChange}
      {...props}
    />
  );
}
