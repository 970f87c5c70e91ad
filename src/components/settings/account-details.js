import { Detail } from '..';
import { formatFullDate } from '../../domain/dates';
import { formatIdentifier } from '../../domain/people';
import { t } from '../../i18n';

/** The details that a user cannot change themselves. */
export function AccountDetails({ user: { dob, email, patientIdentifier, role, teams } }) {
  return (
    <>
      {role === 'patient' ? (
        <>
          <Detail label={t('settings.profile.dob')} value={formatFullDate(dob)} />
          <Detail label={t('settings.profile.identifier')} value={formatIdentifier(patientIdentifier)} />
        </>
      ) : (
        <Detail
          label={t('settings.profile.teams', { count: teams.length })}
          value={teams.map((team) => team.name).join(', ')}
        />
      )}
      <Detail label={t('settings.profile.email')} value={email} />
    </>
  );
}
