import { SegmentedControl } from '..';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';

/** The user's team with this id, or their first. */
export function useTeam(teamId) {
  const { teams } = useUser();

  return teams.find(({ id }) => id === teamId) ?? teams[0];
}

/** Renders nothing for a clinician in one team. */
export function TeamSelector({ onChange, teamId }) {
  const options = useUser().teams.map(({ id, name }) => ({ label: name, value: id }));

  return options.length > 1 ? (
    <SegmentedControl label={t('navigation.team')} options={options} value={teamId} onChange={onChange} />
  ) : null;
}
