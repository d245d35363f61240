import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/config/time';
import { purchasePlan } from '@/services/entitlement/purchasePlan';
import { createTestServices } from '@dev/testing/createTestServices';
import { endTrial } from '@dev/testing/endTrial';
import { recordToolResult } from '@dev/testing/recordToolResult';
import { flushUpdates, openTab, pressButton, renderApp } from '@dev/testing/renderApp';

describe('after the trial', () => {
  beforeEach(async () => {
    const services = createTestServices();
    await recordToolResult(services);
    await renderApp(services);
    await openTab('Tools');
    services.clock.advanceTime(15 * DAY_MS);
    await flushUpdates(() => services.lifecycle.setState('foreground'));
  });

  it('replaces the tools with a link to the plans', async () => {
    expect(screen.queryByRole('button', { name: 'Run test' })).toBeNull();

    await pressButton('See plans');

    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
  });

  it('opens and deletes a saved result', async () => {
    await pressButton('Open History');
    await pressButton(/Speed test/);
    expect(screen.getByLabelText('248 Mbps down')).toBeVisible();

    await pressButton('Delete result');
    await pressButton('Delete');

    expect(screen.getByText('No history yet')).toBeVisible();
  });
});

it('asks a subscriber with an unverified plan to verify it', async () => {
  const services = createTestServices();
  await endTrial(services);
  services.verificationApi.outcome = 'offline';
  await purchasePlan(services, 'monthly');
  await renderApp(services);
  await openTab('Tools');

  await pressButton('Verify your plan');

  expect(screen.getByRole('button', { name: 'Verify now' })).toBeVisible();
});
