import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatFullDate } from '../../domain/dates';
import { formatIdentifier, getFirstName } from '../../domain/people';
import { t } from '../../i18n';
import { radii } from '../../theme';
import { DialButton } from '../dial-button';
import { Stack } from '../layout';
import { CallStage } from './call-stage';
import { EndVisitDialog } from './end-visit-dialog';
import { LatestReadings } from './latest-readings';
import { PermissionHint } from './permission-hint';

const SELF_VIEW_SIZE = { height: 100, width: 140 };
const MIN_STAGE_HEIGHT = 440;
const MAX_STAGE_HEIGHT = 640;
// The screen's header and the readings card.
const RESERVED_HEIGHT = 300;

function describeFailure({ patient, patientPhone: phone }) {
  if (!phone) {
    return { message: t('call.stage.failedWithoutPhone') };
  }
  return {
    contact: <DialButton label={t('call.stage.phonePatient', { phone })} phone={phone} />,
    message: t('call.stage.failedForClinician', { name: getFirstName(patient.displayName) }),
  };
}

export function ClinicianCall({ call, visit }) {
  const { height } = useWindowDimensions();
  const [isEnding, setIsEnding] = useState(false);
  const { displayName, dob, id: patientId, patientIdentifier } = visit.patient;
  const identity = `${formatFullDate(dob)} · ${formatIdentifier(patientIdentifier)}`;

  return (
    <Stack gap="md">
      <PermissionHint isInCall media={call.media} />
      <CallStage
        call={call}
        end={{ label: t('call.controls.endVisit'), onPress: () => setIsEnding(true) }}
        failure={describeFailure(visit)}
        // The clinician may be examining something at the edge of the picture.
        fit="contain"
        headingLevel={2}
        remote={{ displayName, identity, shortName: getFirstName(displayName) }}
        selfViewSize={SELF_VIEW_SIZE}
        style={[styles.stage, { height: height - RESERVED_HEIGHT }]}
      />
      <LatestReadings patientId={patientId} />
      {isEnding ? <EndVisitDialog call={call} visit={visit} onDismiss={() => setIsEnding(false)} /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  stage: { borderRadius: radii.card, maxHeight: MAX_STAGE_HEIGHT, minHeight: MIN_STAGE_HEIGHT },
});
