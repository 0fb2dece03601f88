import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { ErrorBoundary } from '../../src/ErrorBoundary.js';
import { LIGHT_THEME } from '../../src/theme.js';

const RENDER_ERROR = new Error('Render failed');

let shouldThrow;

function Content() {
  if (shouldThrow) {
    throw RENDER_ERROR;
  }
  return <Text>Certificates</Text>;
}

function renderFailingContent(onError = jest.fn()) {
  render(
    <PaperProvider theme={LIGHT_THEME}>
      <ErrorBoundary onError={onError}>
        <Content />
      </ErrorBoundary>
    </PaperProvider>,
  );
}

beforeEach(() => {
  shouldThrow = true;
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

test('a render error shows the error screen', () => {
  renderFailingContent();

  expect(
    screen.getByRole('header', { name: 'Something went wrong' }),
  ).toBeOnTheScreen();
});

test('a render error is reported once', () => {
  const onError = jest.fn();

  renderFailingContent(onError);

  expect(onError.mock.calls).toEqual([[RENDER_ERROR]]);
});

test('"Try again" renders the content again', () => {
  renderFailingContent();
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Certificates')).toBeOnTheScreen();
});
