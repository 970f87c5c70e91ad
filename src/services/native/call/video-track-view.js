import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, RTCView } from 'react-native-webrtc';

export function VideoTrackView({ fit, isMirrored = false, isOverlay = false, track }) {
  const [streamUrl, setStreamUrl] = useState(null);

  useEffect(() => {
    const stream = new MediaStream([track]);

    setStreamUrl(stream.toURL());
    return () => stream.release(false);
  }, [track]);

  return streamUrl ? (
    <RTCView
      mirror={isMirrored}
      objectFit={fit}
      streamURL={streamUrl}
      style={StyleSheet.absoluteFill}
      zOrder={isOverlay ? 1 : 0}
    />
  ) : null;
}
