import { StyleSheet } from 'react-native';

import { Avatar, Button, Chip, Row, Stack, Text } from '..';
import { useAction } from '../../hooks/use-action';
import { useFeedback } from '../../hooks/use-feedback';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { useUpdateClinicianMutation } from '../../store/api/team-api';
import { spacing } from '../../theme';
import { UserAccessActions } from '../patients/user-access-actions';
import { UserStatusChip } from '../patients/user-status-chip';

function RoleButton({ clinician: { displayName, id, isAdmin } }) {
  const { confirm, showToast } = useFeedback();
  const [updateClinician] = useUpdateClinicianMutation();
  const textKey = `team.clinicians.${isAdmin ? 'demote' : 'promote'}`;

  const [changeRole, isChanging] = useAction(async () => {
    const isConfirmed = await confirm({
      confirmLabel: t(textKey),
      message: t(`${textKey}Message`),
      title: t(`${textKey}Title`, { name: displayName }),
    });

    if (isConfirmed) {
      await updateClinician({ isAdmin: !isAdmin, userId: id }).unwrap();
      showToast(t('team.clinicians.roleChanged'));
    }
  });

  return <Button isCompact isLoading={isChanging} label={t(textKey)} variant="tonal" onPress={changeRole} />;
}

export function ClinicianRow({ clinician }) {
  const { displayName, email, id, isAdmin, status } = clinician;
  const isCurrentUser = useUser().id === id;

  return (
    <Row wrap aria-label={displayName} gap="md" justify="flex-end" role="group" style={styles.row}>
      <Row gap="md" style={styles.identity}>
        <Avatar name={displayName} />
        <Stack fill>
          <Row wrap gap="sm">
            <Text variant="strong">
              {isCurrentUser ? t('team.clinicians.you', { name: displayName }) : displayName}
            </Text>
            {isAdmin ? <Chip icon="shield-account-outline" label={t('team.clinicians.admin')} tone="primary" /> : null}
            {status === 'active' ? null : <UserStatusChip user={clinician} />}
          </Row>
          <Text variant="detail">{email}</Text>
        </Stack>
      </Row>
      <Row wrap gap="sm">
        {status === 'active' ? <RoleButton clinician={clinician} /> : null}
        {isCurrentUser ? null : <UserAccessActions user={clinician} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { flexBasis: 260, flexGrow: 1, flexShrink: 1 },
  row: { paddingVertical: spacing.md },
});
