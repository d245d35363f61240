import { screen } from '@testing-library/react-native';

import { buildHost } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { openDevice, pressButton, pressControl, renderApp } from '@dev/testing/renderApp';
import { GATEWAY, LAPTOP, PRINTER } from '@dev/testing/testHosts';

let services;

/** Records one scan for each host list, then opens the device. */
async function openAfterScans(name, ...hostLists) {
  services = createTestServices();
  for (const hosts of hostLists) await recordScan(services, [GATEWAY, ...hosts]);
  await renderApp(services);
  await openDevice(name);
}

it('copies the MAC address', async () => {
  await openAfterScans('study-laptop', [LAPTOP]);

  await pressButton('Copy MAC address');

  expect(services.system.clipboardText).toBe('00:1B:21:00:00:78');
});

it('says when the MAC address is unavailable', async () => {
  await openAfterScans('printer-1', [PRINTER]);

  expect(screen.getByText('MAC address · your phone can’t read it')).toBeVisible();
});

it('explains how the device was recognized', async () => {
  await openAfterScans('study-laptop', [LAPTOP], [LAPTOP]);

  expect(screen.getByText('Recognized by its MAC address')).toBeVisible();
});

it('shows the evidence for the estimated type', async () => {
  await openAfterScans('printer-1', [PRINTER]);

  expect(screen.getByRole('heading', { name: /^Why it.* a printer$/ })).toBeVisible();
  expect(screen.getByText('Port 9100 is open')).toBeVisible();
});

it('lists the vendor of the MAC address among the clues', async () => {
  await openAfterScans('study-laptop', [LAPTOP]);

  await pressButton('All clues');

  expect(screen.getByText(/^Intel/)).toBeVisible();
});

it('shows the closed ports on demand', async () => {
  await openAfterScans('printer-1', [PRINTER]);

  await pressButton('All 14 ports');

  expect(screen.getAllByText('Closed: connection refused')).toHaveLength(13);
});

it('does not call filtered ports closed', async () => {
  const host = buildHost({ ip: '192.0.2.60', hostname: 'firewalled', otherPortState: 'filtered' });

  await openAfterScans('firewalled', [host]);

  expect(screen.getByText('No port answered')).toBeVisible();
});

it('keeps an earlier address in the history', async () => {
  await openAfterScans('study-laptop', [LAPTOP], [{ ...LAPTOP, ip: '192.0.2.57' }]);

  expect(screen.getByText('192.0.2.112')).toBeVisible();
});

it('keeps an earlier name with the "last seen name" label', async () => {
  const renamed = buildHost({
    ip: LAPTOP.ip,
    hostname: 'den-laptop',
    macAddress: '00:1b:21:00:00:78',
  });

  await openAfterScans('den-laptop', [LAPTOP], [renamed]);

  expect(screen.getByText('study-laptop')).toBeVisible();
  expect(screen.getByText('last seen name')).toBeVisible();
});

it('counts the scans in which the device was present', async () => {
  await openAfterScans('study-laptop', [LAPTOP], [], [LAPTOP]);

  expect(screen.getByText('Seen in 2 of the last 3 scans')).toBeVisible();
});

it('opens an earlier observation', async () => {
  await openAfterScans('study-laptop', [LAPTOP], [{ ...LAPTOP, ip: '192.0.2.57' }]);

  await pressButton('All 2 observations');
  await pressButton(/192\.0\.2\.112/);

  expect(screen.getByText('It matched none of your known devices')).toBeVisible();
});

it('saves the review status', async () => {
  await openAfterScans('printer-1', [PRINTER]);

  await pressControl('radio', 'Suspicious');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'printer-1' })).toHaveTextContent(/Suspicious/);
});

it('deletes the device after a confirmation', async () => {
  await openAfterScans('printer-1', [PRINTER]);

  await pressButton('Delete device');
  await pressButton('Delete');

  expect(screen.getByRole('radio', { name: 'All 2' })).toBeVisible();
  expect(screen.queryByText('printer-1')).toBeNull();
});

it('keeps the device when the deletion is cancelled', async () => {
  await openAfterScans('printer-1', [PRINTER]);

  await pressButton('Delete device');
  await pressButton('Cancel');

  expect(screen.getByRole('heading', { name: 'printer-1' })).toBeVisible();
});

describe('with an unconfirmed identity', () => {
  beforeEach(() => openAfterScans('printer-1', [PRINTER], [buildHost({ ip: PRINTER.ip })]));

  it('clears the question when the user confirms', async () => {
    await pressButton('Same device');

    expect(screen.queryByText('Unconfirmed identity')).toBeNull();
    expect(screen.getByText('Confirmed by you')).toBeVisible();
  });

  it('opens a new unreviewed device when the user splits', async () => {
    await pressButton('A different one');
    await pressButton('List as new');

    expect(screen.getByRole('heading', { name: 'Unknown device' })).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Unreviewed' })).toBeChecked();
  });
});

it.each(['Unknown', 'Suspicious'])('offers guidance for the review status %s', async (status) => {
  await openAfterScans('study-laptop', [LAPTOP]);

  await pressControl('radio', status);
  await pressButton('Find it or block it');

  expect(screen.getByText('Blocking depends on your router')).toBeVisible();
});
