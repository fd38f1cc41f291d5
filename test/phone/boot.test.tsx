import { expect, it, jest } from '@jest/globals';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
configure({ asyncUtilTimeout: 30_000 });

const [[Root]] = registerRootComponent.mock.calls;

it('boots the phone entry to the Vault list', async () => {
  render(<Root />);
  expect(await screen.findByText('No vaults yet')).toBeOnTheScreen();
});

it('explains why Link is unavailable in a build without client ids', async () => {
  render(<Root />);
  fireEvent.press(await screen.findByText('Providers'));
  fireEvent.press(await screen.findByText('Link Dropbox'));
  expect(await screen.findByText(/built without cloud sign-in/)).toBeOnTheScreen();
});

it('creates a local vault through the phone adapters', async () => {
  render(<Root />);
  fireEvent.press(await screen.findByText('Create vault'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Work');
  fireEvent.changeText(await screen.findByLabelText('Password'), 'correct horse battery');
  fireEvent.changeText(await screen.findByLabelText('Confirm password'), 'correct horse battery');
  fireEvent.press(await screen.findByText('A lost password cannot be recovered.'));
  fireEvent.press(await screen.findByRole('button', { name: 'Create', disabled: false }));
  expect(await screen.findByText('This vault is empty')).toBeOnTheScreen();
});
