import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

export function CameraPreview({ facing, isActive, onError, onStopped }) {
  const preferredDevice = useCameraDevice(facing);
  const otherDevice = useCameraDevice(facing === 'front' ? 'back' : 'front');
  const device = preferredDevice ?? otherDevice;

  return device ? (
    <Camera
      device={device}
      // Android's default SurfaceView ignores the rounded corners of its parent.
      implementationMode="compatible"
      isActive={isActive}
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
      onError={onError}
      onStopped={onStopped}
    />
  ) : null;
}
