import { Platform } from 'react-native';

import { createAlertChecker } from '../../mobile/adapters/alertChecker';
import { createSystemNotifier } from '../../mobile/adapters/systemNotifier';
import { browserNotifier } from './browserNotifier';

import type { AlertChannel } from '@/services/alertChannel';

/** One local notification, at most once in 60 minutes, and no background task. */
export function createLocalAlertChannel(): AlertChannel {
  return createAlertChecker(Platform.OS === 'web' ? browserNotifier : createSystemNotifier());
}
