import {render, screen, userEvent} from '@testing-library/react-native';
import {Button, Text} from 'react-native';
import {ErrorBoundary} from './ErrorBoundary';

afterEach(() => jest.restoreAllMocks());

it('renders its children again after a reset', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  let isFailing = true;
  function Content() {
    if (isFailing) throw new Error('isFailing is true');
    return <Text>Content</Text>;
  }
  render(
    <ErrorBoundary renderFallback={reset => <Button title="Retry" onPress={reset} />}>
      <Content />
    </ErrorBoundary>,
  );
  isFailing = false;

  await userEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
