import { CareTeamContact } from '..';
import { isPastChangeDeadline } from '../../domain/appointments';
import { useFeedback } from '../../hooks/use-feedback';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';

/**
 * Returns `runBeforeDeadline(change)`. It resolves to the result of `change()`, or shows "Please phone your clinic" and
 * resolves to false when the app or the server finds that the appointment's change deadline has passed.
 */
export function useChangeDeadline(appointment) {
  const { confirm } = useFeedback();
  const { getNow } = useRuntime();

  function showPhoneDialog() {
    confirm({
      cancelLabel: null,
      confirmLabel: t('common.close'),
      content: <CareTeamContact />,
      message: t('appointments.lateChange.message'),
      title: t('appointments.lateChange.title'),
    });
    return false;
  }

  return async function runBeforeDeadline(change) {
    if (isPastChangeDeadline(appointment, getNow())) {
      return showPhoneDialog();
    }
    try {
      return await change();
    } catch (error) {
      if (error.code === 'change_deadline_passed') {
        return showPhoneDialog();
      }
      throw error;
    }
  };
}
