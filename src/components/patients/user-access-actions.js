import { useState } from 'react';

import { Button, PatientName } from '..';
import { useAction } from '../../hooks/use-action';
import { useFeedback } from '../../hooks/use-feedback';
import { t } from '../../i18n';
import { useResendInvitationMutation, useRevokeUserMutation } from '../../store/api/patient-api';
import { InvitationDialog } from './invitation-dialog';

/** The Resend and Revoke buttons that apply to a patient or clinician. */
export function UserAccessActions({ user }) {
  const { confirm, showToast } = useFeedback();
  const [resendInvitation] = useResendInvitationMutation();
  const [revokeUser] = useRevokeUserMutation();
  const [invitedUser, setInvitedUser] = useState(null);
  const content = user.role === 'patient' ? <PatientName patient={user} /> : null;

  const [resend, isResending] = useAction(async () => {
    const isConfirmed = await confirm({
      confirmLabel: t('patients.sendInvitation'),
      content,
      message: t('patients.access.resendMessage', { email: user.email }),
      title: t('patients.access.resendTitle'),
    });

    if (isConfirmed) {
      setInvitedUser(await resendInvitation(user.id).unwrap());
    }
  });

  const [revoke, isRevoking] = useAction(async () => {
    const isConfirmed = await confirm({
      confirmLabel: t('patients.access.revoke'),
      content,
      isDestructive: true,
      message: t(`patients.access.revokeMessages.${user.role}`),
      title: t('patients.access.revokeTitle', { name: user.displayName }),
    });

    if (isConfirmed) {
      await revokeUser(user.id).unwrap();
      showToast(t('patients.access.revokeConfirmed'));
    }
  });

  return (
    <>
      {user.status === 'active' ? null : (
        <Button
          isCompact
          icon="email-sync-outline"
          isLoading={isResending}
          label={t(user.status === 'revoked' ? 'patients.access.reinvite' : 'patients.access.resend')}
          variant="tonal"
          onPress={resend}
        />
      )}
      {user.status === 'revoked' ? null : (
        <Button
          isCompact
          icon="account-off-outline"
          isLoading={isRevoking}
          label={t('patients.access.revoke')}
          variant="dangerText"
          onPress={revoke}
        />
      )}
      {invitedUser ? <InvitationDialog {...invitedUser} onClose={() => setInvitedUser(null)} /> : null}
    </>
  );
}
