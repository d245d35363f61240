import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import {
  enterText,
  openDevice,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';
import { GATEWAY, TV } from '@dev/testing/testHosts';

let services;

beforeEach(async () => {
  services = createTestServices();
  await recordScan(services, [GATEWAY, TV]);
  await renderApp(services);
  await openDevice('lounge-tv');
  await pressButton('Edit device');
});

it('reverts to the automatic name when the name is emptied', async () => {
  await enterText('Name', 'Living room TV');
  await pressButton('Save');
  await pressButton('Edit device');

  await enterText('Name', '   ');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'lounge-tv' })).toBeVisible();
});

it('saves a note', async () => {
  await enterText('Note', 'Wall mounted');
  await pressButton('Save');

  expect(screen.getByText('Wall mounted')).toBeVisible();
});

it('rejects a note of 1,001 characters', async () => {
  await enterText('Note', 'a'.repeat(1001));
  await pressButton('Save');

  expect(screen.getByText('Use 1,000 characters or fewer.')).toBeVisible();
});

it('saves the device type that the user selects', async () => {
  await pressButton('Device type');
  await pressControl('radio', 'Game console');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Type set by you' })).toHaveTextContent(/Game console/);
});

it('keeps an unsaved edit when the user declines to discard it', async () => {
  await enterText('Name', 'Living room TV');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Living room TV')).toBeVisible();
});

it('discards an unsaved edit after a confirmation', async () => {
  await enterText('Name', 'Living room TV');

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'lounge-tv' })).toBeVisible();
});

it('reports a failed save and keeps the text', async () => {
  jest.spyOn(services.database, 'withTransaction').mockRejectedValue(new Error('SQLITE_FULL'));
  await enterText('Name', 'Living room TV');

  await pressButton('Save');

  expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Living room TV')).toBeVisible();
});

it('dismisses the keyboard, which would cover the message of a failed save', async () => {
  jest.spyOn(services.database, 'withTransaction').mockRejectedValue(new Error('SQLITE_FULL'));
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton('Save');

  expect(dismissKeyboard).toHaveBeenCalled();
});
