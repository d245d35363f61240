import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { recordToolResult } from '@dev/testing/recordToolResult';
import { flushUpdates, openTab, pressButton, renderApp } from '@dev/testing/renderApp';
import { GATEWAY, PRINTER } from '@dev/testing/testHosts';

describe('with a scan', () => {
  beforeEach(async () => {
    const services = createTestServices();
    await recordScan(services, [GATEWAY, PRINTER]);
    await renderApp(services);
    await openTab('History');
  });

  it('lists a scan under its day, with its trigger and status', () => {
    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
    expect(screen.getByRole('button', { name: /Manual scan/ })).toHaveTextContent(
      /Completed · 3 devices/,
    );
  });

  it('opens the result of a scan', async () => {
    await pressButton(/Manual scan/);

    expect(screen.getByRole('button', { name: 'printer-1' })).toBeVisible();
  });

  it('deletes a scan with the swipe action', async () => {
    const swipeAction = screen.getByText('Delete', { includeHiddenElements: true });

    await flushUpdates(() => fireEvent.press(swipeAction));
    await pressButton('Delete');

    expect(screen.getByText('No history yet')).toBeVisible();
  });

  it('deletes a scan from its menu', async () => {
    await pressButton(/^Actions for/);
    await pressButton('Delete scan');
    await pressButton('Delete');

    expect(screen.getByText('No history yet')).toBeVisible();
  });
});

describe('with a scan and a later tool result', () => {
  beforeEach(async () => {
    const services = createTestServices();
    await recordScan(services, [GATEWAY]);
    await recordToolResult(services);
    await renderApp(services);
    await openTab('History');
  });

  it('lists the tool result first', () => {
    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /Speed test|Manual scan/ });

    expect(firstRow).toHaveTextContent(/248 Mbps down · 41 up/);
    expect(secondRow).toHaveTextContent(/Manual scan/);
  });

  it('deletes only the tool result from its menu', async () => {
    await pressButton(/^Actions for the result/);
    await pressButton('Delete result');
    await pressButton('Delete');

    expect(screen.queryByRole('button', { name: /Speed test/ })).toBeNull();
    expect(screen.getByRole('button', { name: /Manual scan/ })).toBeVisible();
  });
});
