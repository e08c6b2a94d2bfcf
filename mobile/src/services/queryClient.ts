import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  // The request path in api.ts does the retrying.
  defaultOptions: { queries: { retry: false, staleTime: MINUTE_MS } },
});
