const MAX_URL_LENGTH = 2000;

const TRACKING_NAME =
  /^(amp;)?((utm|at|ns|mc|mtm|pk|itm|hsa|oly|vero|wt|sc|guce|_hs|dicbo)[_.].*|(fb|g|d|ms|tw|y|tt)cl(k)?id|[gw]braid|_ga|_gl|_hsenc|_hsmi|igshid|mkt_tok|(int)?cmp(id)?|campaign(_?id)?|[ino]cid|s_cid|ito|xtor|smid|smtyp|emc|partner|ftag|mbid|sr_share|srnd|taid|traffic_source|guccounter|feed(type|name)|rss)$/i;
/** These can also select the page, so they go only when their value names a channel. */
const REFERRAL_NAME = /^(ref|ref_src|referrer|source|src|from|via|origin|mod|cid|maca|medium)$/i;
const CHANNEL = /rss|feed|atom|syndicat|newsletter|e-?mail|social|twitter|facebook|home/i;

function isTracking(pair: string): boolean {
  const [name = '', value = ''] = pair.split('=');
  return TRACKING_NAME.test(name) || (REFERRAL_NAME.test(name) && CHANNEL.test(value));
}

export function webAddress(link: string, base?: string | URL): URL | undefined {
  const url = URL.parse(link, base?.toString());
  return url && /^https?:$/.test(url.protocol) ? url : undefined;
}

/** The address that a reader is given: absolute, http(s), and with nothing that tracks them. */
export function readerAddress(link: string, base?: string): string | null {
  const url = webAddress(link, base);
  if (!url) return null;
  url.username = url.password = '';
  // URLSearchParams would re-encode the pairs that stay.
  url.search = url.search
    .slice(1)
    .split('&')
    .filter((pair) => pair && !isTracking(pair))
    .join('&');
  if (!/^#[!/]/.test(url.hash)) url.hash = '';
  return url.href.length <= MAX_URL_LENGTH ? url.href : null;
}

/** Equal for the spellings under which feeds list one page. */
export function pageIdentity(address: string): string {
  const { host, pathname, searchParams, hash } = new URL(address);
  searchParams.sort();
  const site = host.replace(/^(www|m|amp)\./, '');
  return `${site}${pathname.replace(/(\/amp)?\/?$/, '')}?${searchParams}${hash}`;
}
