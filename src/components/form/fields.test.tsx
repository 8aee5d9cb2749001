import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {renderComponent} from '../../../jest/renderComponent';
import {Button} from '../Button';
import {ScrollIntoViewContext} from '../ScrollContent';
import {CodeInput} from './CodeInput';
import {DateField} from './DateField';
import {DecimalField} from './DecimalField';
import {FormSelectField, FormTextField} from './formFields';
import {QuantityStepper} from './QuantityStepper';

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', {name}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('scrolls the first invalid field into view on submit', async () => {
  const scrollIntoView = jest.fn();
  function Form() {
    const {control, handleSubmit} = useForm<{name: string; unit: string}>({
      resolver: () => ({values: {}, errors: {unit: {type: 'required', message: 'Choose a unit'}}}),
    });
    return (
      <ScrollIntoViewContext value={scrollIntoView}>
        <FormTextField control={control} name="name" label="Name" />
        <FormSelectField control={control} name="unit" label="Unit" options={[]} className="unit-field" />
        <Button label="Save" onPress={handleSubmit(jest.fn())} />
      </ScrollIntoViewContext>
    );
  }
  renderComponent(<Form />);

  pressButton('Save');
  await screen.findByRole('alert', {name: 'Choose a unit'});

  expect(scrollIntoView.mock.lastCall?.[0].props.className).toContain('unit-field');
});

it('keeps the typed text of a decimal field while reporting a decimal string', () => {
  function Field() {
    const [value, setValue] = useState('');
    return (
      <DecimalField isMoney label="Price" hint={`value=${value}`} value={value} onChangeText={setValue} />
    );
  }
  renderComponent(<Field />);

  fireEvent.changeText(screen.getByLabelText('Price'), '2,1');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('2,1');
  expect(screen.getByText('value=2.1')).toBeOnTheScreen();
});

it('completes a pasted code that contains a space', () => {
  const onComplete = jest.fn();
  renderComponent(<CodeInput label="Code" value="" onChangeText={jest.fn()} onComplete={onComplete} />);

  fireEvent.changeText(screen.getByLabelText('Code'), '481 207');

  expect(onComplete).toHaveBeenCalledWith('481207');
});

it('starts an empty date field at maximumDate when today is later', () => {
  const onChange = jest.fn();
  renderComponent(<DateField label="Date" value={null} maximumDate="2020-03-01" onChange={onChange} />);

  pressButton('Date, Choose a date');
  pressButton('Set date');

  expect(onChange).toHaveBeenCalledWith('2020-03-01');
});

describe('QuantityStepper', () => {
  function renderStepper(value: string) {
    const onChange = jest.fn();
    renderComponent(<QuantityStepper name="Lemons" unit="kg" value={value} onChange={onChange} />);
    return onChange;
  }
  const getInput = () => screen.getByLabelText('Quantity of Lemons');

  it('stops at zero', () => {
    const onChange = renderStepper('0.5');
    pressButton('Decrease Lemons');
    expect(onChange).toHaveBeenCalledWith('0');
  });

  it('does not report the leading zero of a typed decimal', () => {
    const onChange = renderStepper('2');
    ['0', '0.', '0.5'].forEach(text => fireEvent.changeText(getInput(), text));
    expect(onChange.mock.calls).toEqual([['0.5']]);
  });

  it('reports zero when an emptied input loses focus', () => {
    const onChange = renderStepper('2');
    fireEvent.changeText(getInput(), '');
    fireEvent(getInput(), 'blur');
    expect(onChange.mock.calls).toEqual([['0']]);
  });

  it.each(['-1', '1.23456', '1000000000', 'x'])('ignores the text "%s"', text => {
    const onChange = renderStepper('2');
    fireEvent.changeText(getInput(), text);
    expect(onChange).not.toHaveBeenCalled();
  });
});
