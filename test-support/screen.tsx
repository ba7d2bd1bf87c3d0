import { setTimeout as sleep } from 'node:timers/promises';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { GolfCaddy } from '@/app/golf-caddy';

import { killApp } from './fresh-data';

/** The tab navigator renders once more on a timer, a frame and 32 ms after each switch. */
const TAB_SWITCH_MS = 70;

export const button = (name: string | RegExp) => screen.getAllByRole('button', { name }).at(-1)!;
export const field = (label: string) =>
  screen
    .getAllByLabelText(new RegExp(`^${label}( \\(.+\\))?$`))
    .find(({ type }) => type === 'TextInput')!;

export async function launch() {
  await render(<GolfCaddy />);
  await screen.findByRole('button', { name: 'History' });
  await act(() => sleep(TAB_SWITCH_MS));
}

export async function relaunch() {
  await screen.unmount();
  killApp();
  await launch();
}

/** Taps each button in turn. Where a sheet is open, its button wins. */
export async function tap(...names: (string | RegExp)[]) {
  for (const name of names) {
    await press((await screen.findAllByRole('button', { name })).at(-1)!);
  }
}

export async function choose(name: string | RegExp) {
  await press(screen.getByRole('radio', { name }));
}

export async function openTab(name: string) {
  await press(screen.getAllByLabelText(name).at(-1)!);
}

export async function type(fields: Record<string, string | number>) {
  for (const [label, value] of Object.entries(fields)) {
    await fireEvent.changeText(field(label), String(value));
    await fireEvent(field(label), 'blur');
  }
}

/** Types a key at a time, and stays in the field. */
export async function typeKeys(label: string, text: string) {
  for (let length = 1; length <= text.length; length++) {
    await fireEvent.changeText(field(label), text.slice(0, length));
    await act(() => new Promise(setImmediate));
  }
}

/** Presses, and lets the reads, writes and tab switch that the press began run to their end. */
async function press(target: Parameters<typeof fireEvent.press>[0]) {
  await act(async () => {
    await fireEvent.press(target);
    await new Promise(setImmediate);
  });
  await act(() => sleep(TAB_SWITCH_MS));
}
