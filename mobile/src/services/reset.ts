import { usePreferences } from '@/stores/preferences';
import { resetSavedStores } from '@/stores/savedStore';

import { resetAlerts } from './alerts';
import { resetBriefs } from './briefs';
import { resetPersonal } from './personal';
import { abandonProfile } from './profileSync';
import { queryClient } from './queryClient';
import { restartSession } from './session';

/**
 * Wipes the phone at once and starts again under a new identifier. It needs no connection: the
 * profile sync deletes the server's copy when it can. Rejects if some part could not be wiped.
 */
export async function resetEverything(): Promise<void> {
  await abandonProfile(usePreferences.getState().deviceId);
  restartSession();
  const wipes = [resetSavedStores(), resetPersonal(), resetBriefs(), resetAlerts()];
  queryClient.removeQueries({ type: 'inactive' });
  void queryClient.resetQueries();
  await Promise.all(wipes);
}
