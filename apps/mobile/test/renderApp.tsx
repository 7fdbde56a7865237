import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import path from 'node:path';
import { AppProviders } from '@/AppProviders';
import { createFakeAudioServices } from './audio/fakeAudioServices';
import { createFakeSavedDataServices } from './savedData/fakeSavedDataServices';

const PHONE_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };

/** Runs the fake timers, and the promises that they start. */
export const advanceTimers = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Sends a layout event to every mounted view that listens for one. A list renders no row before. */
export async function fireLayoutEvents() {
  // The first pass can mount a list, which then needs its own event.
  for (let pass = 0; pass < 2; pass += 1) {
    const views = screen.root.findAll(
      (node) => typeof node.type === 'string' && node.props.onLayout,
    );
    await act(async () => {
      for (const view of views)
        view.props.onLayout({ nativeEvent: { layout: PHONE_LAYOUT }, persist() {} });
    });
    await advanceTimers();
  }
}

/** Presses the control named `name`, then lets animations finish and new lists render. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
  await fireLayoutEvents();
}

/** Renders the real routes at `initialUrl` on fake services, with fake timers. */
export async function renderApp(
  initialUrl = '/',
  { settings = null, storageEntries = {}, ...overrides } = {},
) {
  const services = {
    ...createFakeAudioServices(),
    ...createFakeSavedDataServices({
      ...(settings && { 'mathani/v1/settings': JSON.stringify(settings) }),
      ...storageEntries,
    }),
    sharing: { copyText: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    ...overrides,
  };
  renderRouter(path.resolve(__dirname, '../app'), {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTimers();
  await fireLayoutEvents();
  return services;
}
