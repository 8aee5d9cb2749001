import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createStubDevice} from '../../../dev/device/createStubDevice';
import {createNotifications} from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const notification = {id: 'alert-1', title: 'Price rise', body: 'Butter', data: {productId: 'butter'}};
const listener = jest.fn();
let notifications;

function emitBackgroundEvent(type) {
  return notifee.onBackgroundEvent.mock.lastCall[0]({type, detail: {notification}});
}

async function subscribeToPresses() {
  notifications.subscribeToPresses(listener);
  await new Promise(setImmediate);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus: AuthorizationStatus.DENIED});
  notifee.requestPermission.mockResolvedValue({authorizationStatus: AuthorizationStatus.DENIED});
  notifications = createNotifications(createStubDevice().storage);
});

it('reports undetermined on Android before the first request', async () => {
  expect(await notifications.getPermissionStatus()).toBe('undetermined');
});

it('reports denied on Android after a refused request', async () => {
  await notifications.requestPermission();

  expect(await notifications.getPermissionStatus()).toBe('denied');
});

it('displays a notification on the channel that it created', async () => {
  await notifications.showNotification(notification);

  const [channel] = notifee.createChannel.mock.lastCall;
  expect(notifee.displayNotification.mock.lastCall[0].android.channelId).toBe(channel.id);
});

it.each([
  ['android', 'Salt &amp; pepper &lt;1kg'],
  ['ios', 'Salt & pepper <1kg'],
])('escapes HTML only where it is rendered: %s', async (platform, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await notifications.showNotification({...notification, body: 'Salt & pepper <1kg'});

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
});

it('delivers a press that preceded the subscription', async () => {
  await emitBackgroundEvent(EventType.PRESS);

  await subscribeToPresses();

  expect(listener.mock.calls).toEqual([[{productId: 'butter'}]]);
});

it('delivers the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({notification});

  await subscribeToPresses();

  expect(listener.mock.calls).toEqual([[{productId: 'butter'}]]);
});

it('delivers a launching press once when it is also a background event', async () => {
  notifee.getInitialNotification.mockResolvedValue({notification});
  await emitBackgroundEvent(EventType.PRESS);

  await subscribeToPresses();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('delivers a second press after the same id is displayed again', async () => {
  await subscribeToPresses();
  await emitBackgroundEvent(EventType.PRESS);

  await notifications.showNotification(notification);
  await emitBackgroundEvent(EventType.PRESS);

  expect(listener).toHaveBeenCalledTimes(2);
});

it('ignores a dismissal', async () => {
  await subscribeToPresses();

  await emitBackgroundEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});
