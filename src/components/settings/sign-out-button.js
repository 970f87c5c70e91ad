import { useSelector } from 'react-redux';

import { Button } from '..';
import { useFeedback } from '../../hooks/use-feedback';
import { useRuntime } from '../../hooks/use-runtime';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { selectFailedItems, selectPendingItems } from '../../store/queue-slice';

function describeConsequence(role, unsentCount) {
  if (unsentCount > 0) {
    return {
      message: t('settings.signOut.unsentMessage'),
      title: t('settings.signOut.unsentTitle', { count: unsentCount }),
    };
  }
  return {
    message: t(role === 'patient' ? 'settings.signOut.patientMessage' : 'settings.signOut.message'),
    title: t('settings.signOut.title'),
  };
}

export function SignOutButton(props) {
  const { session } = useRuntime();
  const { role } = useUser();
  const { confirm } = useFeedback();
  const unsentCount = useSelector((state) => selectPendingItems(state).length + selectFailedItems(state).length);

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      ...describeConsequence(role, unsentCount),
      cancelLabel: t('settings.signOut.stay'),
      confirmLabel: t('settings.signOut.label'),
      isDestructive: unsentCount > 0,
    });

    if (isConfirmed) {
      await session.signOut();
    }
  }

  return (
    <Button icon="logout" label={t('settings.signOut.label')} variant="secondary" onPress={confirmSignOut} {...props} />
  );
}
