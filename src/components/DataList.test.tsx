import {fireEvent, screen} from '@testing-library/react-native';
import type {ComponentProps} from 'react';
import {renderComponent} from '../../jest/renderComponent';
import {DataList} from './DataList';
import {Text} from './Text';

function renderList(props: Partial<ComponentProps<typeof DataList<string>>>) {
  renderComponent(
    <DataList<string>
      data={[]}
      keyExtractor={item => item}
      renderItem={({item}) => <Text>{item}</Text>}
      emptyState={<Text>No products</Text>}
      {...props}
    />,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows the skeleton during the first load', () => {
  renderList({isLoading: true});
  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

it('shows the empty state when there are no rows', () => {
  renderList({});
  expect(screen.getByText('No products')).toBeOnTheScreen();
});

it('calls onRefresh from Retry', () => {
  const onRefresh = jest.fn();
  renderList({errorMessage: 'Try again.', onRefresh});
  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));
  expect(onRefresh).toHaveBeenCalledTimes(1);
});

it('keeps loaded rows after an error', () => {
  renderList({data: ['Lemons'], errorMessage: 'Try again.'});
  expect(screen.getByText('Lemons')).toBeOnTheScreen();
});
