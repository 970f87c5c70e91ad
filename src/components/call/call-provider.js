import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { createCall } from '../../call/create-call';
import { useAction } from '../../hooks/use-action';
import { useClinic } from '../../hooks/use-clinic';
import { ClinicianCallContext } from '../../hooks/use-clinician-call';
import { useFeedback } from '../../hooks/use-feedback';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { api } from '../../store/api/api';
import { buildChangeTags } from '../../store/api/tags';

/** After a reload, resumes the call that this tab held, unless another device has taken it over. */
function useResumedCall(startCall) {
  const { callSessionStorage } = useRuntime().services;
  const visits = useClinic().currentData?.visits;
  const storedSessionIdRef = useRef(callSessionStorage?.read());

  useEffect(() => {
    const sessionId = storedSessionIdRef.current;

    if (sessionId && visits) {
      const visit = visits.find(({ room }) => room.clinician?.sessionId === sessionId);

      storedSessionIdRef.current = null;
      if (visit?.room.clinician.presence === 'present') {
        startCall(visit);
      }
    }
  }, [startCall, visits]);
}

/** Holds the clinician's call above the navigator, so that it continues on every screen. */
export function CallProvider({ children }) {
  const runtime = useRuntime();
  const dispatch = useDispatch();
  const { confirm, showToast } = useFeedback();
  const [activeCall, setActiveCall] = useState(null);
  const [requestedVisitId, setRequestedVisitId] = useState(null);
  const callRef = useRef(null);
  const { callSessionStorage } = runtime.services;

  function handleEnd(endReason) {
    setActiveCall(null);
    callSessionStorage?.clear();
    dispatch(api.util.invalidateTags(buildChangeTags('room')));
    if (endReason === 'completed') {
      showToast(t('call.clinic.visitCompleted'));
    } else if (endReason !== 'left') {
      confirm({ cancelLabel: null, title: t(`call.ended.${endReason}`) });
    }
  }

  const [startCall, isStarting] = useAction(async (visit) => {
    const call = createCall({ appointmentId: visit.id, role: 'clinician', runtime });

    callRef.current = call;
    setRequestedVisitId(visit.id);
    await call.start();

    const { error, phase, sessionId } = call.getState();

    if (error) {
      call.leave();
      throw error;
    }
    if (phase !== 'ended') {
      callSessionStorage?.write(sessionId);
      call.subscribe(() => call.getState().phase === 'ended' && handleEnd(call.getState().endReason));
      setActiveCall({ call, visit });
    }
  });

  useResumedCall(startCall);
  useEffect(() => () => callRef.current?.leave(), []);

  return (
    <ClinicianCallContext value={{ activeCall, startCall, startingVisitId: isStarting ? requestedVisitId : null }}>
      {children}
    </ClinicianCallContext>
  );
}
