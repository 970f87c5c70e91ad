import { Chip } from '..';
import { getAccessStatus } from '../../domain/people';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';

const APPEARANCES = {
  active: { icon: 'check', tone: 'success' },
  emailFailed: { icon: 'email-alert-outline', tone: 'error' },
  expired: { icon: 'clock-alert-outline', tone: 'warning' },
  invited: { icon: 'email-outline', tone: 'primary' },
  revoked: { icon: 'account-off-outline', tone: 'neutral' },
};

export function UserStatusChip({ user }) {
  const accessStatus = getAccessStatus(user, useRuntime().getNow());
  const status = accessStatus === 'invited' && user.invitationEmailStatus === 'failed' ? 'emailFailed' : accessStatus;

  return <Chip label={t(`patients.statuses.${status}`)} {...APPEARANCES[status]} />;
}
