import {NavigationContext} from '@react-navigation/native';
import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {useState, type ReactNode} from 'react';
import {Modal} from 'react-native';
import {renderComponent} from '../../../jest/renderComponent';
import {Button} from '../Button';
import {ActionMenuSheet} from './ActionMenuSheet';
import {BottomSheet} from './BottomSheet';
import {useConfirm} from './ConfirmContext';
import {useToast} from './ToastContext';

function OpenSheet({title, children}: {title: string; children?: ReactNode}) {
  const [visible, setVisible] = useState(true);
  return (
    <BottomSheet visible={visible} title={title} onClose={() => setVisible(false)}>
      {children}
    </BottomSheet>
  );
}

function DeleteButton({onResult}: {onResult(isConfirmed: boolean): void}) {
  const requestConfirmation = useConfirm();
  return (
    <Button
      label="Delete"
      onPress={async () => onResult(await requestConfirmation({title: 'Delete line?', confirmLabel: 'Yes'}))}
    />
  );
}

const pressButton = (name: string) =>
  act(async () => {
    fireEvent.press(screen.getByRole('button', {name}));
  });
const withinSheet = () => within(screen.UNSAFE_getByType(Modal));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('closes a sheet on the Android back button', () => {
  renderComponent(<OpenSheet title="Filters" />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByRole('heading', {name: 'Filters'})).toBeNull();
});

it('presents a nested sheet above its parent', () => {
  renderComponent(
    <OpenSheet title="Line">
      <OpenSheet title="Unit" />
    </OpenSheet>,
  );

  expect(screen.getByRole('heading', {name: 'Unit'})).toBeOnTheScreen();
});

it('presents a sibling sheet only after the first has closed', async () => {
  renderComponent(
    <>
      <OpenSheet title="First" />
      <OpenSheet title="Second" />
    </>,
  );
  expect(screen.queryByText('Second')).toBeNull();

  await pressButton('Close');

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

it('renders a toast inside the open sheet', async () => {
  function SaveButton() {
    const showToast = useToast();
    return <Button label="Save" onPress={() => showToast({message: 'Saved'})} />;
  }
  renderComponent(
    <OpenSheet title="Line">
      <SaveButton />
    </OpenSheet>,
  );

  await pressButton('Save');

  expect(withinSheet().getByRole('alert', {name: 'Saved'})).toBeOnTheScreen();
});

it.each([
  ['Yes', true],
  ['Cancel', false],
])('resolves a confirmation above a sheet: %s gives %s', async (buttonName, expected) => {
  const onResult = jest.fn();
  renderComponent(
    <OpenSheet title="Line">
      <DeleteButton onResult={onResult} />
    </OpenSheet>,
  );
  await pressButton('Delete');

  await pressButton(buttonName);

  expect(onResult.mock.calls).toEqual([[expected]]);
});

it('runs a menu action after the menu has been dismissed', async () => {
  const modalCounts: number[] = [];
  function Menu() {
    const [visible, setVisible] = useState(true);
    const onPress = () => modalCounts.push(screen.UNSAFE_queryAllByType(Modal).length);
    return (
      <ActionMenuSheet
        visible={visible}
        title="Invoice"
        onClose={() => setVisible(false)}
        actions={[{label: 'Share', icon: 'share', onPress}]}
      />
    );
  }
  renderComponent(<Menu />);

  await pressButton('Share');

  await waitFor(() => expect(modalCounts).toEqual([0]));
});

it('dismisses a nested sheet before its parent', () => {
  renderComponent(
    <OpenSheet title="Line">
      <OpenSheet title="Unit" />
    </OpenSheet>,
  );
  const modalCounts = new Set<number>();

  fireEvent(screen.UNSAFE_getAllByType(Modal)[0], 'requestClose');
  for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 10) {
    modalCounts.add(screen.UNSAFE_queryAllByType(Modal).length);
    act(() => jest.advanceTimersByTime(10));
  }

  expect([...modalCounts]).toEqual([2, 1, 0]);
});

it('presents a sheet although a covered screen has one open', () => {
  const coveredScreen = {isFocused: () => false, addListener: () => () => {}};

  renderComponent(
    <>
      <NavigationContext value={coveredScreen}>
        <OpenSheet title="Covered" />
      </NavigationContext>
      <OpenSheet title="Current" />
    </>,
  );

  expect(screen.getByRole('heading', {name: 'Current'})).toBeOnTheScreen();
});
