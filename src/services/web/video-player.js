import { useEffect, useRef } from 'react';

const VIDEO_STYLE = { height: '100%', position: 'absolute', width: '100%' };

/** The browser's own player, with the props of the phone's. */
export function VideoPlayer({ isVisible, onError, title, url }) {
  const videoRef = useRef(null);

  // The button that started it is gone, so the keyboard continues here.
  useEffect(() => videoRef.current.focus(), []);

  useEffect(() => {
    if (!isVisible) {
      videoRef.current.pause();
    }
  }, [isVisible]);

  return (
    <video
      ref={videoRef}
      autoPlay
      controls
      playsInline
      aria-label={title}
      src={url}
      style={VIDEO_STYLE}
      onError={() => onError()}
    />
  );
}
