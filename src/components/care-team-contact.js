import { Linking } from 'react-native';

import { buildPhoneUrl } from '../domain/people';
import { useUser } from '../hooks/use-user';
import { t } from '../i18n';
import { Button } from './button';
import { Stack } from './layout';
import { Text } from './text';

/** A call button with the number and hours of each of the patient's teams. Works offline. */
export function CareTeamContact() {
  const teams = useUser()?.teams ?? [];

  return teams
    .filter((team) => team.phone)
    .map(({ id, monitoringHours, name, phone }) => (
      <Stack key={id} gap="sm">
        <Button
          icon="phone"
          label={teams.length > 1 ? t('common.callTeam', { name }) : t('common.callCareTeam')}
          variant="secondary"
          // A tablet without a dialler rejects the URL; the number is shown below.
          onPress={() => Linking.openURL(buildPhoneUrl(phone)).catch(() => {})}
        />
        <Stack>
          <Text selectable align="center" variant="label">
            {phone}
          </Text>
          {monitoringHours ? (
            <Text align="center" variant="detail">
              {monitoringHours}
            </Text>
          ) : null}
        </Stack>
      </Stack>
    ));
}
