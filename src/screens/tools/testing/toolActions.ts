import { fireEvent, screen } from '@testing-library/react-native';

import type { TestServices } from '@dev/testing/createTestServices';
import { flushUpdates, openTab, pressButton, renderApp } from '@dev/testing/renderApp';

export async function openTool(services: TestServices, buttonName: string | RegExp): Promise<void> {
  await renderApp(services);
  await openTab('Tools');
  await pressButton(buttonName);
}

export function advanceTimers(durationMs: number): Promise<void> {
  return flushUpdates(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A chart draws nothing until it has a width. Returns the data of its paths. */
export function layOutChart(name: RegExp): string[] {
  fireEvent(screen.getByRole('img', { name }), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });
  return screen
    .getByRole('img', { name })
    .findAllByType('RNSVGPath')
    .map(({ props }) => props.d);
}
