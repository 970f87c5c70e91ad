import { SegmentedControl } from '..';
import { t } from '../../i18n';

const OPTIONS = ['upcoming', 'past'].map((value) => ({ label: t(`appointments.periods.${value}`), value }));

export function PeriodControl(props) {
  return <SegmentedControl label={t('appointments.periodsLabel')} options={OPTIONS} {...props} />;
}
