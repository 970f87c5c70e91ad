import { Chip } from '..';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';

const APPEARANCES = {
  active: { icon: 'check', tone: 'success' },
  emailFailed: { icon: 'email-alert-outline', tone: 'error' },
  expired: { icon: 'clock-alert-outline', tone: 'warning' },
  invited: { icon: 'email-outline', tone: 'primary' },
  revoked: { icon: 'account-off-outline', tone: 'neutral' },
};

function getDisplayStatus({ invitationEmailStatus, invitationExpiresAt, status }, now) {
  if (status === 'invited' && Date.parse(invitationExpiresAt) <= now) {
    return 'expired';
  }
  return status === 'invited' && invitationEmailStatus === 'failed' ? 'emailFailed' : status;
}

export function UserStatusChip({ user }) {
  const status = getDisplayStatus(user, useRuntime().getNow());

  return <Chip label={t(`patients.statuses.${status}`)} {...APPEARANCES[status]} />;
}
