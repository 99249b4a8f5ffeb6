// Stands in for expo-camera.
import { useEffect, useEffectEvent } from 'react';
import { Permission } from '@/test/app/fakes/permission';

export const camera = {
  permission: new Permission(),
  /** The props of the mounted view, and null while the camera is off. */
  view: null,
};

export const Camera = {
  getCameraPermissionsAsync: camera.permission.check,
  requestCameraPermissionsAsync: camera.permission.request,
};

export function CameraView(props) {
  useEffect(() => {
    camera.view = props;
    return () => void (camera.view = null);
  });
  const onReady = useEffectEvent(() => {
    props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } });
    props.onCameraReady();
  });
  useEffect(() => void onReady(), []);
  return null;
}
