import { useEffect, useRef } from 'react';

const FILL_STYLE = { height: '100%', inset: 0, position: 'absolute', width: '100%' };

/** Silent: `callAudio` plays the sound, which therefore continues when this view is replaced. */
export function VideoTrackView({ fit, isMirrored = false, testID, track }) {
  const videoRef = useRef(null);

  useEffect(() => {
    videoRef.current.srcObject = new MediaStream([track]);
  }, [track]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      data-testid={testID}
      style={{ ...FILL_STYLE, objectFit: fit, transform: isMirrored ? 'scaleX(-1)' : undefined }}
    />
  );
}
