import { render, screen } from '@testing-library/react-native';

import { Text } from '@/ui/Text';

import { tapButton } from '../../../test/renderApp';
import { ErrorBoundary } from './ErrorBoundary';

it('replaces a crashed tree with a retry that mounts it again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getContent = jest.fn((): string => {
    throw new Error('Injected render failure');
  });
  const Content = () => <Text>{getContent()}</Text>;
  await render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  await screen.findByText('Something went wrong');

  getContent.mockReturnValue('Recovered');
  await tapButton('Try again');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
