import { useNavigation } from '@react-navigation/native';

import { Avatar, Button, Card, Chip, Detail, Divider, Row, Stack, Text } from '..';
import { useLayout } from '../../hooks/use-layout';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { AccountDetails } from './account-details';

export function ProfileCard() {
  const navigation = useNavigation();
  const user = useUser();
  const { hasLargeText } = useLayout();

  return (
    <Card gap="md">
      <Row gap="md">
        {hasLargeText ? null : <Avatar name={user.displayName} size={56} textVariant="heading" />}
        <Stack fill gap="xs">
          <Text headingLevel={2} variant="heading">
            {user.displayName}
          </Text>
          {user.isAdmin ? (
            <Row>
              <Chip icon="shield-account-outline" label={t('settings.profile.admin')} tone="primary" />
            </Row>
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
