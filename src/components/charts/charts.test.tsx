import {fireEvent, screen} from '@testing-library/react-native';
import {renderComponent} from '../../../jest/renderComponent';
import {PriceLineChart} from './PriceLineChart';
import {SpendBarChart} from './SpendBarChart';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('summarises the first and last price of a series', () => {
  const points = [
    {date: '2026-12-01', price: '7.2'},
    {date: '2026-12-15', price: '7.5'},
    {date: '2027-01-07', price: '8.1'},
  ];
  renderComponent(<PriceLineChart series={[{label: 'Dale Dairy', color: 'blue', points}]} />);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Price chart. Dale Dairy: £7.20 on 1 Dec 2026 to £8.10 on 7 Jan 2027.',
  );
});

it('reports a press on a bar, which is named by its total', () => {
  const bar = {key: '2026-12', label: 'Dec', value: '100', topValue: '20'};
  const onBarPress = jest.fn();
  renderComponent(<SpendBarChart bars={[bar]} onBarPress={onBarPress} />);

  fireEvent.press(screen.getByRole('button', {name: 'Dec, £120.00'}));

  expect(onBarPress).toHaveBeenCalledWith(bar);
});
