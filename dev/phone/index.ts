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

start({
  config: devConfig,
  createModelClient: createChatClient,
  alerts: createLocalAlertChannel(),
  ...(Platform.OS === 'web'
    ? { secrets: browserSecretStore, audioFiles: browserAudioFiles, system: browserSystem }
    : {
        secrets: secretStore,
        audioFiles,
        system: { ...system, openPage: (url) => system.openPage(onDevMachine(url)) },
      }),
});
