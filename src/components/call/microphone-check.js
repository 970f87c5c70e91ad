import { useEffect, useState } from 'react';

import { startMicrophoneMeter } from '../../call/microphone-meter';
import { useServices } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { ProgressBar } from '../progress';
import { StatusCard } from './status-card';

// About -34 dBFS: above a quiet room and below speech.
const SPEECH_LEVEL = 0.02;

export function MicrophoneCheck({ onFailure }) {
  const { webrtc } = useServices();
  const [{ hasHeardSound, level }, setMeasurement] = useState({ hasHeardSound: false, level: 0 });

  useEffect(() => {
    const onLevel = (value) =>
      setMeasurement((previous) => ({ hasHeardSound: previous.hasHeardSound || value > SPEECH_LEVEL, level: value }));

    return startMicrophoneMeter({ onFailure, onLevel, webrtc });
  }, [onFailure, webrtc]);

  return (
    <StatusCard
      icon={hasHeardSound ? 'check' : 'microphone'}
      message={t(hasHeardSound ? 'call.deviceCheck.microphoneHeard' : 'call.deviceCheck.microphoneOn')}
      title={t('call.controls.microphone.name')}
      tone={hasHeardSound ? 'success' : 'primary'}
    >
      <ProgressBar
        color="success"
        label={t('call.deviceCheck.microphoneLevel')}
        percentage={Math.round(Math.sqrt(level) * 100)}
      />
    </StatusCard>
  );
}
