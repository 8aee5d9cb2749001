import {NavigationContext} from '@react-navigation/native';
import {AccessibilityInfo, Platform} from 'react-native';
import {renderComponent} from '../../jest/renderComponent';
import {Banner} from '../components/Banner';
import {TextField} from '../components/form/TextField';

const announceQueued = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

it('queues the message and detail of a banner for VoiceOver', () => {
  renderComponent(<Banner message="Not saved" detail="Try again." />);

  expect(announceQueued.mock.calls).toEqual([['Not saved\nTry again.', {queue: true}]]);
});

it('announces a banner to TalkBack', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  renderComponent(<Banner message="Not saved" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved');
});

it('announces a field error once while the user types', () => {
  const {rerender} = renderComponent(<TextField label="Email" value="" />);

  rerender(<TextField label="Email" value="a" error="Enter an email address." />);
  rerender(<TextField label="Email" value="ab" error="Enter an email address." />);

  expect(announceQueued.mock.calls).toEqual([['Enter an email address.', {queue: true}]]);
});

it('does not announce a banner on a covered screen', () => {
  renderComponent(
    <NavigationContext value={{isFocused: () => false} as never}>
      <Banner message="Not saved" />
    </NavigationContext>,
  );

  expect(announceQueued).not.toHaveBeenCalled();
});
