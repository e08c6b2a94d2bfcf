import { lookup } from 'node:dns';

import ipaddr from 'ipaddr.js';
import { Agent } from 'undici';

import { FeedError } from '../feedError.ts';

import type { LookupFunction } from 'node:net';

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

export function isPublicAddress(address: string): boolean {
  if (!ipaddr.isValid(address)) return false;
  const parsed = ipaddr.process(address);
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(GLOBAL_IPV6));
}

const refusal = (host: string): FeedError =>
  new FeedError(`is at a private address. If ${host} is yours, add it to FEED_PRIVATE_HOSTS`);

/** Checks the very addresses that the socket will use, so a second DNS answer cannot differ. */
const publicLookup: LookupFunction = (hostname, options, done) => {
  lookup(hostname, { ...options, all: true }, (error, found) => {
    if (error) done(error, []);
    else if (found.every(({ address }) => isPublicAddress(address))) done(null, found);
    else done(refusal(hostname), []);
  });
};

const publicOnly = new Agent({ connect: { lookup: publicLookup, autoSelectFamily: true } });
const anywhere = new Agent();

/** How to connect to `url`. Asked afresh at every redirect. */
export function dispatcherFor(url: URL, privateHosts: string[]): Agent {
  const address = url.hostname.replace(/^\[|\]$/g, '');
  const port = url.port || (url.protocol === 'https:' ? 443 : 80);
  const spellings = [address, url.hostname, `${url.hostname}:${port}`];
  if (spellings.some((spelling) => privateHosts.includes(spelling))) return anywhere;
  // A literal address is never looked up.
  if (ipaddr.isValid(address) && !isPublicAddress(address)) throw refusal(url.hostname);
  return publicOnly;
}
