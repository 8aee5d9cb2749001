import {render, screen} from '@testing-library/react-native';
import {DatePicker} from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const getNativeProps = () => screen.UNSAFE_getByType('DateTimePicker').props;

function createPicker(onSelect = jest.fn()) {
  return <DatePicker value="2026-03-01" colorScheme="light" onSelect={onSelect} onDismiss={jest.fn()} />;
}

it('opens at local midnight of value', () => {
  render(createPicker());

  expect(getNativeProps().value).toEqual(new Date(2026, 2, 1));
});

it('reports the local calendar date of the selection', () => {
  const onSelect = jest.fn();
  render(createPicker(onSelect));

  getNativeProps().onValueChange({}, new Date(2026, 2, 5, 23, 59));

  expect(onSelect).toHaveBeenCalledWith('2026-03-05');
});

it('keeps the identity of its callbacks across renders', () => {
  render(createPicker());
  const {onValueChange, onDismiss} = getNativeProps();

  screen.rerender(createPicker());

  expect(getNativeProps()).toMatchObject({onValueChange, onDismiss});
});
