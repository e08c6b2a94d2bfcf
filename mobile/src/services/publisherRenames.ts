import { foldText } from '@evenbrief/core/filtering/phrases';

import { usePreferences } from '@/stores/preferences';

import { queryClient } from './queryClient';
import { publishersQuery } from './serverStatus';

import type { Mute } from '@/stores/preferences';
import type { Publishers } from '@evenbrief/core/contract/status';

/** Each publisher mute under the publisher's present name, once, with the names that it had before. */
function underCurrentNames(mutes: Mute[], { publishers }: Publishers): Mute[] {
  const byAnyName = new Map(
    publishers.flatMap((publisher) =>
      [publisher.name, ...(publisher.formerNames ?? [])].map((name) => [foldText(name), publisher])
    )
  );
  const seen = new Set<string>();
  return mutes.flatMap((mute) => {
    const publisher = mute.kind === 'publisher' && byAnyName.get(foldText(mute.value));
    if (!publisher || !(publisher.formerNames || mute.formerNames)) return mute;
    if (seen.has(publisher.name)) return [];
    seen.add(publisher.name);
    return { ...mute, value: publisher.name, formerNames: publisher.formerNames };
  });
}

function renameMutes(): void {
  const publishers = queryClient.getQueryData<Publishers>(publishersQuery.queryKey);
  const { mutes } = usePreferences.getState();
  if (!publishers || !mutes.some(({ kind }) => kind === 'publisher')) return;
  const renamed = underCurrentNames(mutes, publishers);
  if (JSON.stringify(renamed) !== JSON.stringify(mutes))
    usePreferences.setState({ mutes: renamed });
}

/** Keeps a publisher muted when the server renames it. Returns a way to stop. */
export function followPublisherRenames(): () => void {
  const subscriptions = [
    usePreferences.subscribe(renameMutes),
    queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type === 'updated' && query.queryKey[0] === publishersQuery.queryKey[0]) renameMutes();
    }),
  ];
  renameMutes();
  return () => subscriptions.forEach((stop) => stop());
}
