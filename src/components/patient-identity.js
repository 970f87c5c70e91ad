import { computeAge, formatFullDate, formatShortDate } from '../domain/dates';
import { formatIdentifier } from '../domain/people';
import { useRuntime } from '../hooks/use-runtime';
import { t } from '../i18n';
import { Avatar } from './avatar';
import { Row, Stack } from './layout';
import { Text } from './text';

/** Avatar, name, date of birth and identifier, for a list row or a send confirmation. */
export function PatientName({ patient, style }) {
  return (
    <Row gap="md" style={style}>
      <Avatar name={patient.displayName} />
      <Stack fill>
        <Text variant="strong">{patient.displayName}</Text>
        <Text variant="detail">{`${formatShortDate(patient.dob)} · ${formatIdentifier(patient.patientIdentifier)}`}</Text>
      </Stack>
    </Row>
  );
}

/** The identity line under a screen's title. */
export function PatientIdentity({ includesName = false, patient }) {
  const { getNow } = useRuntime();
  const identity = t('common.patientIdentity', {
    age: computeAge(patient.dob, getNow()),
    dob: formatFullDate(patient.dob),
    identifier: formatIdentifier(patient.patientIdentifier),
  });

  return (
    <Text selectable variant="detail">
      {includesName ? <Text variant="label">{`${patient.displayName} · `}</Text> : null}
      {[identity, includesName ? null : patient.phone].filter(Boolean).join(' · ')}
    </Text>
  );
}
