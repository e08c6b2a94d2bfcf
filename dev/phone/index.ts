import { Platform } from 'react-native';

import { createChatClient } from '@evenbrief/core/model/chatClient';

import { start } from '@/start';

import { audioFiles } from '../../mobile/adapters/audioFiles';
import { secretStore } from '../../mobile/adapters/secretStore';
import { system } from '../../mobile/adapters/system';
import { browserAudioFiles } from './browserAudioFiles';
import { browserSecretStore } from './browserSecretStore';
import { browserSystem } from './browserSystem';
import { devConfig, onDevMachine } from './devConfig';
import { createLocalAlertChannel } from './localAlertChannel';

// Phones and Chromium have these, and Safari does not.
globalThis.requestIdleCallback ??= (callback) => window.setTimeout(callback);
globalThis.cancelIdleCallback ??= (handle) => clearTimeout(handle);

const common = {
  config: devConfig,
  createModelClient: createChatClient,
  alerts: createLocalAlertChannel(),
};

if (Platform.OS === 'web') {
  // Expo throws and catches an error as it loads. If the bundle's top level is still running then,
  // Chromium parses the whole bundle a second time for the stack trace.
  queueMicrotask(() =>
    start({
      ...common,
      secrets: browserSecretStore,
      audioFiles: browserAudioFiles,
      system: browserSystem,
    })
  );
} else {
  start({
    ...common,
    secrets: secretStore,
    audioFiles,
    system: { ...system, openPage: (url) => system.openPage(onDevMachine(url)) },
  });
}
