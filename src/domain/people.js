const TITLE_PATTERN = /^(dr|mr|mrs|ms|miss|mx|prof|professor|sister|nurse)\.?$/i;

function listNameParts(displayName) {
  const parts = displayName.trim().split(/\s+/);

  return parts.length > 1 && TITLE_PATTERN.test(parts[0]) ? parts.slice(1) : parts;
}

export function getFirstName(displayName) {
  return listNameParts(displayName)[0];
}

export function getInitials(displayName) {
  const [firstName, ...otherNames] = listNameParts(displayName);

  return [firstName, ...otherNames.slice(-1)].map((name) => [...name][0]?.toUpperCase()).join('');
}

/** "Dr Okafor" for a name with a title, otherwise the full name. */
export function getShortName(displayName) {
  const parts = displayName.trim().split(/\s+/);

  return parts.length > 2 && TITLE_PATTERN.test(parts[0]) ? `${parts[0]} ${parts.at(-1)}` : displayName;
}

/** "999 000 0018" */
export function formatIdentifier(patientIdentifier) {
  return patientIdentifier.replace(/^(\d{3})(\d{3})(\d{4})$/, '$1 $2 $3');
}

/** Drops the "(0)" of "+44 (0)20…", which is not dialled. */
export function buildPhoneUrl(phone) {
  return `tel:${phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

/** The user's status, or `expired` for an invited user without a valid invitation. */
export function getAccessStatus({ invitationExpiresAt, status }, now) {
  const hasValidInvitation = Date.parse(invitationExpiresAt) > now;

  return status === 'invited' && !hasValidInvitation ? 'expired' : status;
}
