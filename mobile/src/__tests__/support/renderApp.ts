import { renderRouter } from 'expo-router/testing-library';

import { prepareLaunch } from '@/services/launch';

/** Launches the whole app, with fake timers. Call `freshInstall` first. */
export async function renderApp(initialUrl = '/') {
  jest.useFakeTimers({ now: Date.now() });
  await prepareLaunch();
  return renderRouter('./app', { initialUrl });
}
