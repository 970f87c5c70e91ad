import { isEnteredInError } from '../../domain/readings';
import { t } from '../../i18n';
import { Chip } from '../chip';
import { FlagChip } from './flag-chip';

export function ReadingChips({ reading }) {
  return (
    <>
      <FlagChip flag={reading.flag} />
      {isEnteredInError(reading) ? <Chip icon="cancel" label={t('monitoring.inError.status')} /> : null}
    </>
  );
}
