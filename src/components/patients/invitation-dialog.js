import { StyleSheet } from 'react-native';

import { Button, CardList, Dialog, Notice, Stack, Text } from '..';
import { formatFullDate } from '../../domain/dates';
import { useServices } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { spacing } from '../../theme';

const EMAIL_STATUS_TONES = { failed: 'error', pending: 'neutral', sent: 'success' };

const formatCode = (code) => code.match(/.{1,4}/g).join('-');

function Secret({ label, value }) {
  return (
    <Stack style={styles.secret}>
      <Text variant="detail">{label}</Text>
      <Text selectable variant="title">
        {value}
      </Text>
    </Stack>
  );
}

/** Shows the only copy of a new invitation, from the `{ invitation, user }` that the API returns. */
export function InvitationDialog({ invitation, onClose, user }) {
  const { printText } = useServices();
  const values = {
    code: formatCode(invitation.code),
    date: formatFullDate(invitation.expiresAt),
    email: user.email,
    name: user.displayName,
    temporaryPassword: formatCode(invitation.temporaryPassword),
  };
  const actions = (
    <>
      {printText ? (
        <Button
          icon="printer-outline"
          label={t('patients.invitation.print')}
          variant="secondary"
          onPress={() => printText(t('patients.invitation.printout', values))}
        />
      ) : null}
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );

  return (
    <Dialog actions={actions} title={t('patients.invitation.title', values)} onDismiss={onClose}>
      <Notice
        message={t(`patients.invitation.emailStatuses.${invitation.emailStatus}`, values)}
        tone={EMAIL_STATUS_TONES[invitation.emailStatus]}
      />
      <CardList>
        <Secret label={t('patients.invitation.code')} value={values.code} />
        <Secret label={t('patients.invitation.temporaryPassword')} value={values.temporaryPassword} />
      </CardList>
      <Text variant="detail">{t('patients.invitation.shownOnce', values)}</Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({ secret: { paddingVertical: spacing.md } });
