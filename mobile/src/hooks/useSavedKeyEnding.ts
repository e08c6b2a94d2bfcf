import { useEffect, useState } from 'react';

import { endingOf, readKey } from '@/services/personal/key/savedKey';
import { useKeyState } from '@/stores/keyState';

/** Read from the secret store each time, so that no part of the key is kept anywhere else. */
export function useSavedKeyEnding(): string | undefined {
  const service = useKeyState((state) => state.service);
  const [found, setFound] = useState<{ service: typeof service; ending?: string }>();
  useEffect(() => {
    void readKey().then((saved) =>
      setFound({ service, ending: saved?.key && endingOf(saved.key) })
    );
  }, [service]);
  return found?.service === service ? found.ending : undefined;
}
