import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getShortName } from '../../domain/people';
import { useObservableState } from '../../hooks/use-observable-state';
import { t } from '../../i18n';
import { CareTeamContact } from '../care-team-contact';
import { CallStage } from './call-stage';

const SELF_VIEW_HEIGHT_SHARE = 0.17;
const SELF_VIEW_WIDTH_SHARE = 0.28;
const SELF_VIEW_ASPECT_RATIO = 3 / 4;

export function PatientCall({ call }) {
  const { room } = useObservableState(call);
  const { height, width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const selfViewWidth = Math.min(
    width * SELF_VIEW_WIDTH_SHARE,
    height * SELF_VIEW_HEIGHT_SHARE * SELF_VIEW_ASPECT_RATIO,
  );
  const displayName = room.clinician?.displayName ?? room.clinicianName;

  return (
    <CallStage
      call={call}
      end={{ label: t('call.controls.leave'), onPress: call.leave }}
      failure={{ contact: <CareTeamContact />, message: t('call.stage.failedForPatient') }}
      fit="cover"
      headingLevel={1}
      remote={{ displayName, shortName: getShortName(displayName) }}
      selfViewSize={{ aspectRatio: SELF_VIEW_ASPECT_RATIO, width: selfViewWidth }}
      style={{ flex: 1, paddingBottom: insets.bottom, paddingTop: insets.top }}
    />
  );
}
