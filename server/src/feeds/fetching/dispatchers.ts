import { EnvHttpProxyAgent } from 'undici';

import { isListedHost, publicLookup, refusePrivateHost } from './privateAddresses.ts';

import type { Settings } from '../../settings.ts';
import type { Dispatcher } from 'undici';

export type RouteSettings = Pick<
  Settings,
  'FEED_PRIVATE_HOSTS' | 'HTTPS_PROXY' | 'HTTP_PROXY' | 'NO_PROXY'
>;

const agents = new WeakMap<RouteSettings, Record<'anywhere' | 'publicOnly', Dispatcher>>();

/** How to connect to `url`. Asked afresh at every redirect, and rejects for a private address. */
export async function dispatcherFor(url: URL, settings: RouteSettings): Promise<Dispatcher> {
  // Either proxy serves both schemes if it is the only one. An empty value turns a proxy off.
  const proxies = {
    httpProxy: settings.HTTP_PROXY ?? settings.HTTPS_PROXY ?? '',
    httpsProxy: settings.HTTPS_PROXY ?? '',
    noProxy: settings.NO_PROXY ?? '',
  };
  const own = agents.get(settings) ?? {
    anywhere: new EnvHttpProxyAgent(proxies),
    publicOnly: new EnvHttpProxyAgent({
      ...proxies,
      connect: { lookup: publicLookup, autoSelectFamily: true },
    }),
  };
  agents.set(settings, own);

  if (isListedHost(url, settings.FEED_PRIVATE_HOSTS)) return own.anywhere;
  await refusePrivateHost(url, proxies.httpProxy !== '');
  return own.publicOnly;
}
