import { ownershipSchema } from '@evenbrief/core/contract/status';

import { usePublishers } from './usePublishers';

import type { Ownership } from '@evenbrief/core/contract/status';

/** Whether a source's publisher is state-owned or a public broadcaster. It works offline too. */
export function useOwnership(publisherName: string): Ownership | undefined {
  const publisher = usePublishers().data?.publishers.find(
    ({ name, formerNames }) => name === publisherName || formerNames?.includes(publisherName)
  );
  return ownershipSchema.options.find((ownership) => ownership === publisher?.ownership);
}
