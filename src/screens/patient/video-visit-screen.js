import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { createCall } from '../../call/create-call';
import { PatientCall } from '../../components/call/patient-call';
import { useAdmissionNotification } from '../../components/call/use-admission-notification';
import { WaitingRoom } from '../../components/call/waiting-room';
import { useFeedback } from '../../hooks/use-feedback';
import { useObservableState } from '../../hooks/use-observable-state';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';

function VideoVisit({ appointmentId, navigation }) {
  const runtime = useRuntime();
  const { confirm, showToast } = useFeedback();
  const isFocused = useIsFocused();
  const [call] = useState(() => createCall({ appointmentId, role: 'patient', runtime }));
  const { endReason, phase } = useObservableState(call);
  // The waiting room stays mounted until its preview has released the camera.
  const isInCall = useObservableState(call.media).cameraOwner === 'call';

  useAdmissionNotification(call, appointmentId);

  useEffect(() => {
    call.start();
    return () => call.leave();
  }, [call]);

  // Nobody should be on camera behind another screen, such as Help, without seeing the call begin.
  useEffect(() => {
    if (phase === 'connecting' && !isFocused) {
      navigation.popTo(ROUTES.videoVisit, { appointmentId });
    }
  }, [appointmentId, isFocused, navigation, phase]);

  useEffect(() => {
    if (endReason) {
      navigation.popTo(ROUTES.appointmentDetail, { appointmentId });
      if (endReason === 'completed') {
        showToast(t('call.ended.completed'));
      } else if (endReason !== 'left') {
        confirm({ cancelLabel: null, title: t(`call.ended.${endReason}`) });
      }
    }
  }, [appointmentId, confirm, endReason, navigation, showToast]);

  usePreventRemove(phase !== 'ended' && phase !== 'refused', async () => {
    const isConfirmed = await confirm({
      cancelLabel: t('call.waitingRoom.stay'),
      confirmLabel: t('call.controls.leave'),
      isDestructive: true,
      message: t('call.waitingRoom.leaveMessage'),
      title: t('call.waitingRoom.leaveTitle'),
    });

    if (isConfirmed) {
      call.leave();
    }
  });

  return isInCall ? <PatientCall call={call} /> : <WaitingRoom call={call} />;
}

export function VideoVisitScreen({ navigation, route: { params } }) {
  return <VideoVisit key={params.appointmentId} appointmentId={params.appointmentId} navigation={navigation} />;
}
