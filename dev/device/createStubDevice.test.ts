import {createStubDevice} from './createStubDevice';

it('keeps a denied permission denied when it is requested again', async () => {
  const {camera} = createStubDevice({cameraPermission: 'denied'});

  expect(await camera.requestPermission()).toBe('denied');
});

it('displays no notification without permission', async () => {
  const {notifications, controls} = createStubDevice({notificationPermission: 'denied'});

  await notifications.showNotification({id: '1', title: 'Price rise', body: 'Butter', data: {}});

  expect(controls.getState().notifications).toEqual([]);
});
