import { Platform, StyleSheet } from 'react-native';

import { computeAge, formatFullDate, formatShortDate } from '../domain/dates';
import { formatIdentifier } from '../domain/people';
import { useRuntime } from '../hooks/use-runtime';
import { t } from '../i18n';
import { Avatar } from './avatar';
import { Row, Stack } from './layout';
import { Text } from './text';

// No-break spaces would also keep it on one line, but would be copied into other systems with it.
function Identifier({ patient }) {
  return (
    <Text style={styles.identifier} variant="detail">
      {formatIdentifier(patient.patientIdentifier)}
    </Text>
  );
}

/** Avatar, name, date of birth and identifier, for a list row or a send confirmation. */
export function PatientName({ patient, style }) {
  return (
    <Row gap="md" style={style}>
      <Avatar name={patient.displayName} />
      <Stack fill>
        <Text variant="strong">{patient.displayName}</Text>
        <Text variant="detail">
          {`${formatShortDate(patient.dob)} · `}
          <Identifier patient={patient} />
        </Text>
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
  });

  return (
    <Text selectable variant="detail">
      {includesName ? <Text variant="label">{`${patient.displayName} · `}</Text> : null}
      {`${identity} `}
      <Identifier patient={patient} />
      {patient.phone && !includesName ? ` · ${patient.phone}` : null}
    </Text>
  );
}

const styles = StyleSheet.create({ identifier: Platform.select({ default: {}, web: { whiteSpace: 'nowrap' } }) });
