import dns from 'node:dns';

import ipaddr from 'ipaddr.js';

import { FeedError } from '../feedError.ts';

import type { LookupFunction } from 'node:net';

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');
/** Names without a dot, and the endings that are used only inside private networks. */
const LOCAL_NAME =
  /(^[^.]*|\.(localhost|localdomain|local|internal|intranet|lan|corp|home|home\.arpa))\.?$/;

export function isPublicAddress(address: string): boolean {
  if (!ipaddr.isValid(address)) return false;
  const parsed = ipaddr.process(address);
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(GLOBAL_IPV6));
}

const refusal = (host: string): FeedError =>
  new FeedError(`is at a private address. If ${host} is yours, add it to FEED_PRIVATE_HOSTS`);

const withoutBrackets = (hostname: string): string => hostname.replace(/^\[|\]$/g, '');

export function isListedHost(url: URL, hosts: string[]): boolean {
  const port = url.port || (url.protocol === 'https:' ? 443 : 80);
  const spellings = [withoutBrackets(url.hostname), url.hostname, `${url.hostname}:${port}`];
  return spellings.some((spelling) => hosts.includes(spelling));
}

/** Checks the very addresses that the socket will use, so a second DNS answer cannot differ. */
export const publicLookup: LookupFunction = (hostname, options, done) => {
  dns.lookup(hostname, { ...options, all: true }, (error, found) => {
    if (error) done(error, []);
    else if (found.every(({ address }) => isPublicAddress(address))) done(null, found);
    else done(refusal(hostname), []);
  });
};

/** For the hosts that no socket of ours looks up: a literal address, and any behind a proxy. */
export async function refusePrivateHost({ hostname }: URL, hasProxy: boolean): Promise<void> {
  const address = withoutBrackets(hostname);
  if (ipaddr.isValid(address)) {
    if (!isPublicAddress(address)) throw refusal(hostname);
  } else if (hasProxy) {
    if (LOCAL_NAME.test(hostname)) throw refusal(hostname);
    const error = await new Promise((resolve) => publicLookup(hostname, {}, resolve));
    // Where only the proxy can resolve outside names, a failed lookup says nothing.
    if (error instanceof FeedError) throw error;
  }
}
