import { createChatClient } from '@evenbrief/core/model/chatClient';

import { readAppConfig } from '@/config/appConfig';
import { start } from '@/start';

import { audioFiles } from './adapters/audioFiles';
import { createPollingAlertChannel } from './adapters/pollingAlertChannel';
import { secretStore } from './adapters/secretStore';
import { system } from './adapters/system';

start({
  config: readAppConfig(),
  secrets: secretStore,
  createModelClient: createChatClient,
  alerts: createPollingAlertChannel(),
  audioFiles,
  system,
});
