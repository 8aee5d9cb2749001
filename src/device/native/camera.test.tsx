import {act, render, screen, waitFor} from '@testing-library/react-native';
import {createRef} from 'react';
import {getDefaultCameraDevice, usePhotoOutput, VisionCamera} from 'react-native-vision-camera';
import {camera} from './camera';
import {saveForUpload} from './imageCompressor';

jest.mock('./imageCompressor', () => ({saveForUpload: jest.fn()}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'VisionCameraView',
  VisionCamera: {},
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const getNativeView = () => screen.UNSAFE_getByType('VisionCameraView');

async function renderCamera({device = {hasTorch: true}, ...props}) {
  getDefaultCameraDevice.mockResolvedValue(device);
  render(<camera.View ref={null} isActive isTorchOn={false} onError={jest.fn()} {...props} />);
  await waitFor(getNativeView);
}

it('reports a restricted camera as denied', async () => {
  VisionCamera.cameraPermissionStatus = 'restricted';

  expect(await camera.getPermissionStatus()).toBe('denied');
});

it('resolves a refused request as denied although Android would ask again', async () => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission = async () => false;

  expect(await camera.requestPermission()).toBe('denied');
});

it('calls onError when the device has no back camera', async () => {
  const onError = jest.fn();
  getDefaultCameraDevice.mockResolvedValue(undefined);

  render(<camera.View ref={null} isActive isTorchOn={false} onError={onError} />);

  await waitFor(() => expect(onError).toHaveBeenCalledWith(new Error('The device has no back camera')));
});

it('turns the torch on only after the session has started', async () => {
  await renderCamera({isTorchOn: true});
  expect(getNativeView().props.torchMode).toBeUndefined();

  act(() => getNativeView().props.onStarted());

  expect(getNativeView().props.torchMode).toBe('on');
});

it('sets no torch mode on a camera without a torch', async () => {
  await renderCamera({isTorchOn: true, device: {hasTorch: false}});

  act(() => getNativeView().props.onStarted());

  expect(getNativeView().props.torchMode).toBeUndefined();
});

it('saves the upright image of a captured photo', async () => {
  const ref = createRef();
  usePhotoOutput.mockReturnValue({
    capturePhoto: async () => ({toImageAsync: async () => 'image', dispose() {}}),
  });
  await renderCamera({ref});

  await ref.current.takePhoto();

  expect(saveForUpload).toHaveBeenCalledWith('image', 'photo.jpg');
});
