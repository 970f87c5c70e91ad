import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

/** Fills its parent and starts playing, with the platform's controls. It pauses whenever `isVisible` becomes false. */
export function VideoPlayer({ isVisible, onError, title, url }) {
  const playerRef = useRef(null);

  // The `paused` prop would resume playback by itself when the screen returns.
  useEffect(() => {
    if (!isVisible) {
      playerRef.current.pause();
    }
  }, [isVisible]);

  return (
    <Video
      ref={playerRef}
      controls
      accessibilityLabel={title}
      ignoreSilentSwitch="ignore"
      resizeMode="contain"
      source={{ uri: url }}
      style={StyleSheet.absoluteFill}
      onError={() => onError()}
    />
  );
}
