import {useEffect, useEffectEvent, useImperativeHandle, useMemo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {
  Camera as VisionCameraView,
  getDefaultCameraDevice,
  usePhotoOutput,
  VisionCamera,
  type CameraDevice,
} from 'react-native-vision-camera';
import type {Camera, CameraViewProps} from '../Device';
import {saveForUpload} from './imageCompressor';

const PERMISSION_STATUSES = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
} as const;

// useCameraDevice is undefined both while loading and when there is no camera; the promise tells them apart.
async function getBackCamera(): Promise<CameraDevice> {
  const device = await getDefaultCameraDevice('back');
  if (!device) throw new Error('The device has no back camera');
  return device;
}

function CameraView({ref, isActive, isTorchOn, style, onError}: CameraViewProps): ReactElement {
  const [device, setDevice] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput();
  const outputs = useMemo(() => [photoOutput], [photoOutput]);

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    getBackCamera().then(setDevice, (error: Error) => reportError(error));
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await photoOutput.capturePhoto({flashMode: 'off'}, {});
      // toImageAsync applies the capture orientation.
      const image = await photo.toImageAsync().finally(() => photo.dispose());
      return saveForUpload(image, 'photo.jpg');
    },
  }));

  if (!device) return <View style={style} />;

  // Setting any torch mode fails on a camera that has no torch, or whose session is not running.
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <VisionCameraView
      style={style}
      device={device}
      outputs={outputs}
      isActive={isActive}
      torchMode={isActive && isRunning && device.hasTorch ? torchMode : undefined}
      // The accelerometer gives no stable orientation while the phone lies flat above a page.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}

export const camera: Camera = {
  getPermissionStatus: async () => PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  // Android reports 'not-determined' again after a first refusal, so the request's own result is used.
  requestPermission: async () => ((await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied'),
  View: CameraView,
};
