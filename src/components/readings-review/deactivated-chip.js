import { Chip } from '..';
import { t } from '../../i18n';

export function DeactivatedChip() {
  return <Chip icon="pause" label={t('readingsReview.deactivated')} />;
}
