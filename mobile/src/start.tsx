import '@expo/metro-runtime';

import { useEffect, useState } from 'react';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { prepareLaunch } from '@/services/launch';
import { provideServices } from '@/services/services';

import type { Services } from '@/services/services';
import type { ReactNode } from 'react';

const routes = require.context('../app');

/** Runs the app on the services that an entry point chose. */
export function start(services: Services): void {
  provideServices(services);
  const prepared = prepareLaunch();

  registerRootComponent(function Evenbrief(): ReactNode {
    const [isPrepared, setPrepared] = useState(false);
    useEffect(() => void prepared.then(() => setPrepared(true)), []);
    return isPrepared && <ExpoRoot context={routes} />;
  });
}
