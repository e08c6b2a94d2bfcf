import { router } from 'expo-router';

import type { ThreadName } from '@evenbrief/core/contract/story';

export function openThread({ id }: Pick<ThreadName, 'id'>): void {
  router.navigate({ pathname: '/thread/[id]', params: { id } });
}
