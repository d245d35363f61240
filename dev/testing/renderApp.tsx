import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { updateSettings } from '@/services/settings/settings';

import type { TestServices } from './createTestServices';

const FLUSH_STEP_MS = 100;
const FLUSH_STEP_COUNT = 4;

// With fake timers, every state update happens inside `act`, whatever the machine's speed.
beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
});

afterEach(() => {
  jest.clearAllTimers();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

/** Runs `operation`, then the promises, short timers and renders that follow from it. */
export async function flushUpdates(operation?: () => unknown): Promise<void> {
  await act(async () => {
    await operation?.();
  });
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_STEP_MS));
  }
}

/** Renders the whole app with whatever `services` has stored, as a launch does. */
export async function launchApp(services: TestServices): Promise<void> {
  render(<App services={services} />);
  await flushUpdates();
}

/** Renders the app on Home, past onboarding. */
export async function renderApp(services: TestServices): Promise<void> {
  await updateSettings(services, { isOnboardingComplete: true });
  await launchApp(services);
}

export async function restartApp(services: TestServices): Promise<void> {
  screen.unmount();
  await launchApp(services);
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await flushUpdates(() => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Presses a button twice before the app renders the effect of the first press. */
export async function doublePressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await flushUpdates(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function openTab(name: string): Promise<void> {
  const tab = await screen.findByLabelText(`${name} tab`);
  await flushUpdates(() => void fireEvent.press(tab));
}

export async function enterText(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await flushUpdates(() => void fireEvent.changeText(field, text));
}

export async function openDevice(name: string | RegExp): Promise<void> {
  await openTab('Devices');
  await pressButton(name);
}
