import { useNavigation } from '@react-navigation/native';

import { Avatar, Button, Card, Chip, Divider, Row, Stack, Text } from '..';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { AccountDetails, Detail } from './account-details';

export function ProfileCard() {
  const navigation = useNavigation();
  const user = useUser();

  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar name={user.displayName} size={56} textVariant="heading" />
        <Stack fill align="flex-start" gap="xs">
          <Text headingLevel={2} variant="heading">
            {user.displayName}
          </Text>
          {user.isAdmin ? (
            <Chip icon="shield-account-outline" label={t('settings.profile.admin')} tone="primary" />
          ) : null}
        </Stack>
      </Row>
      <Divider />
      <AccountDetails user={user} />
      <Detail label={t('settings.profile.phone')} value={user.phone ?? t('settings.profile.noPhone')} />
      <Button
        isCompact
        icon="pencil-outline"
        label={t('settings.profile.edit')}
        variant="tonal"
        onPress={() => navigation.navigate(ROUTES.editProfile)}
      />
    </Card>
  );
}
