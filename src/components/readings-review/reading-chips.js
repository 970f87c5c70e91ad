import { Chip } from '..';
import { isEnteredInError } from '../../domain/readings';
import { t } from '../../i18n';
import { FlagChip } from '../monitoring/flag-chip';

export function ReadingChips({ reading }) {
  return (
    <>
      <FlagChip flag={reading.flag} />
      {isEnteredInError(reading) ? <Chip icon="cancel" label={t('readingsReview.inError.label')} /> : null}
    </>
  );
}

export function DeactivatedChip() {
  return <Chip icon="pause" label={t('readingsReview.deactivated')} />;
}
