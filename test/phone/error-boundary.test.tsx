import { expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '../../src/components/app/ErrorBoundary';

it('offers a way back after a screen crashes', () => {
  jest.spyOn(console, 'error').mockReturnValue();
  const CrashingScreen = jest.fn(() => {
    throw new Error('Render failure');
  });
  render(
    <ErrorBoundary>
      <CrashingScreen />
    </ErrorBoundary>,
  );

  CrashingScreen.mockReturnValue(<Text>Vaults</Text>);
  fireEvent.press(screen.getByText('Back to vaults'));
  expect(screen.getByText('Vaults')).toBeOnTheScreen();
});
