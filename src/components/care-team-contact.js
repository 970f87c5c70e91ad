import { useUser } from '../hooks/use-user';
import { t } from '../i18n';
import { DialButton } from './dial-button';
import { Stack } from './layout';
import { Text } from './text';

/** A call button with the number and hours of each of the patient's teams. Works offline. */
export function CareTeamContact() {
  const teams = useUser()?.teams ?? [];

  return teams
    .filter((team) => team.phone)
    .map(({ id, monitoringHours, name, phone }) => (
      <Stack key={id} gap="sm">
        <DialButton
          label={teams.length > 1 ? t('common.callTeam', { name }) : t('common.callCareTeam')}
          phone={phone}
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
