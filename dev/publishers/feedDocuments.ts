import { escapeUTF8 as escape } from 'entities';

import type { FeedFormat, StandInItem } from './standInFeed.ts';

/** All addresses are absolute, and items are newest first. */
interface Channel {
  title: string;
  url: string;
  items: StandInItem[];
}

const XML = '<?xml version="1.0" encoding="UTF-8"?>';
const DUBLIN_CORE = 'xmlns:dc="http://purl.org/dc/elements/1.1/"';

const elements = (values: Record<string, string | undefined>): string =>
  Object.entries(values)
    .map(([name, value]) => (value ? `<${name}>${escape(value)}</${name}>` : ''))
    .join('');

function rss({ title, url, items }: Channel): string {
  const entries = items.map(
    (item) =>
      `<item>${elements({
        title: item.title,
        link: item.link,
        guid: item.link,
        description: item.html,
        'dc:creator': item.byline,
        pubDate: item.publishedAt.toUTCString(),
      })}</item>`
  );
  const about = elements({ title, link: url, description: title });
  return [
    XML,
    `<rss version="2.0" ${DUBLIN_CORE}><channel>${about}`,
    ...entries,
    '</channel></rss>',
  ].join('\n');
}

function rdf({ title, url, items }: Channel): string {
  const order = items.map((item) => `<rdf:li rdf:resource="${escape(item.link)}"/>`).join('');
  const entries = items.map(
    (item) =>
      `<item rdf:about="${escape(item.link)}">${elements({
        title: item.title,
        link: item.link,
        description: item.html,
        'dc:creator': item.byline,
        'dc:date': item.publishedAt.toISOString(),
      })}</item>`
  );
  const about = elements({ title, link: url, description: title });
  return [
    XML,
    `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/" ${DUBLIN_CORE}>`,
    `<channel rdf:about="${escape(url)}">${about}<items><rdf:Seq>${order}</rdf:Seq></items></channel>`,
    ...entries,
    '</rdf:RDF>',
  ].join('\n');
}

function atom({ title, url, items }: Channel): string {
  const entries = items.map((item) => {
    const date = item.publishedAt.toISOString();
    return [
      `<entry>${elements({ id: item.link, title: item.title, published: date, updated: date })}`,
      `<link href="${escape(item.link)}"/>`,
      `<author>${elements({ name: item.byline ?? title })}</author>`,
      `<summary type="html">${escape(item.html)}</summary></entry>`,
    ].join('');
  });
  const updated = (items[0]?.publishedAt ?? new Date(0)).toISOString();
  return [
    XML,
    `<feed xmlns="http://www.w3.org/2005/Atom">${elements({ id: url, title, updated })}`,
    ...entries,
    '</feed>',
  ].join('\n');
}

function json({ title, url, items }: Channel): string {
  return JSON.stringify({
    version: 'https://jsonfeed.org/version/1.1',
    title,
    feed_url: url,
    items: items.map((item) => ({
      id: item.link,
      url: item.link,
      title: item.title,
      content_html: item.html,
      authors: item.byline ? [{ name: item.byline }] : undefined,
      date_published: item.publishedAt.toISOString(),
    })),
  });
}

export const FEED_DOCUMENTS: Record<FeedFormat, { type: string; write(channel: Channel): string }> =
  {
    rss: { type: 'application/rss+xml', write: rss },
    rdf: { type: 'application/rdf+xml', write: rdf },
    atom: { type: 'application/atom+xml', write: atom },
    json: { type: 'application/feed+json', write: json },
  };
