import { t } from '../../i18n';
import { Chip } from '../chip';

const FLAG_ICONS = { high: 'arrow-up', low: 'arrow-down' };

/** Renders nothing for the flag `none`: the app never calls a reading normal. */
export function FlagChip({ flag }) {
  return flag in FLAG_ICONS ? (
    <Chip icon={FLAG_ICONS[flag]} label={t(`monitoring.flags.${flag}`)} tone="warning" />
  ) : null;
}
