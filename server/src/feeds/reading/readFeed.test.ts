import assert from 'node:assert/strict';
import { test } from 'node:test';

import { rssDocument } from '@evenbrief/dev/testing/feedServer';
import * as fc from 'fast-check';

import { FeedError } from '../feedError.ts';
import { FEED_LIMITS } from '../feedLimits.ts';
import { articleText } from './articleText.ts';
import { readDate } from './dates.ts';
import { readFeed } from './readFeed.ts';

const FEED_URL = 'https://harbour.example/news/rss';
const LINK = 'https://harbour.example/news/cafe';
const TITLE = 'Café’s £5 fee ends';
const TEXT = 'It ends on Friday.';
const DATE = '2025-03-04T09:30:00.000Z';

const read = (text: string) => readFeed({ bytes: Buffer.from(text), url: FEED_URL });
const rss = (items: string) =>
  `<rss version="2.0" xmlns:a10="http://www.w3.org/2005/Atom"><channel>${items}</channel></rss>`;

const DOCUMENTS = {
  rss: rssDocument([{ title: TITLE, link: LINK, description: TEXT, pubDate: DATE }]),
  rdf: `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">
    <channel><title>News</title></channel>
    <item rdf:about="${LINK}"><title>${TITLE}</title><description>${TEXT}</description><dc:date>${DATE}</dc:date></item></rdf:RDF>`,
  atom: `<feed xmlns="http://www.w3.org/2005/Atom" xml:base="/"><entry xml:base="news/"><title>${TITLE}</title>
    <link rel="replies" href="replies"/><link href="cafe"/><updated>2025-04-01T00:00:00Z</updated><published>${DATE}</published>
    <content type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml"><p>${TEXT}</p></div></content></entry></feed>`,
  json: JSON.stringify({
    version: 'https://jsonfeed.org/version/1.1',
    items: [{ id: 1, url: LINK, title: TITLE, content_text: TEXT, date_published: DATE }],
  }),
};

test('reads the same item from all four formats', () => {
  for (const document of Object.values(DOCUMENTS)) {
    const { items, problems } = read(document);
    const found = items.map((item) => [item.title, item.url, item.text, item.publishedAt]);
    assert.deepEqual([found, problems], [[[TITLE, LINK, TEXT, new Date(DATE)]], []]);
  }
});

test('takes the encoding from the byte-order mark, the header or the declaration', () => {
  const windows = DOCUMENTS.rss.replace('’', '\x92');
  for (const source of [
    { bytes: Buffer.from(`\uFEFF${DOCUMENTS.rss}`, 'utf16le'), charset: 'utf-8' },
    { bytes: Buffer.from(windows, 'latin1'), charset: 'ISO-8859-1' },
    { bytes: Buffer.from(windows.replace('?>', ' encoding="windows-1252"?>'), 'latin1') },
  ]) {
    assert.equal(readFeed(source).items[0]?.title, TITLE);
  }
  const undeclared = readFeed({ bytes: Buffer.from(windows, 'latin1') });
  assert.equal(undeclared.items[0]?.url, null);
  assert.match(undeclared.problems.join(), /encoding/);
});

test('reads dates as publishers spell them, and guesses none', () => {
  for (const spelling of [
    'Tue, 04 Mar 2025 09:30:00 GMT',
    'Fri, 4 March 25 04:30 EST',
    'Tue, 04 Mar 2025 11:30:00 CEST',
    'Tue, 04 Mar 2025 15:00:00 IST',
    '04-Mar-2025 15:00:00 GMT+5:30',
    'Tue Mar 04 06:30:00 -0300 2025',
    'Tue Mar 04 2025 10:30:00 GMT+0100 (Central European Standard Time)',
    'March 4th, 2025 at 4:30 a.m. ET',
    'Tuesday, March 4, 2025 - 8:30 PM AEDT',
    'Di, 04 März 2025 10:30:00 +0100',
    '2025-03-04 22:30:00 Pacific/Auckland',
    '2025-03-04T19:30:00.0000+10',
    '2025/3/4 9:30:00',
    '04.03.2025 09:30',
    '20250304T093000Z',
    '1741080600',
  ]) {
    assert.equal(readDate(spelling)?.toISOString(), DATE, spelling);
  }
  for (const spelling of ['', 'yesterday', '03/04/2025', '31 Feb 2025', '1970-01-01T00:00:00Z']) {
    assert.equal(readDate(spelling), null, spelling);
  }
});

test('gives readers only http(s) links, without tracking', () => {
  const cases: [string, string | null][] = [
    ['<link>cafe</link>', LINK],
    ['<link>//harbour.example/news/cafe#xtor=RSS-1</link>', LINK],
    [`<guid>${LINK}</guid>`, LINK],
    [`<a10:link href="${LINK}"/>`, LINK],
    [`<link>${LINK}?utm_source=x&amp;amp;id=a%20b&fbclid=1&ref=rss</link>`, `${LINK}?id=a%20b`],
    [`<link>${LINK}?ref=2025-118</link>`, `${LINK}?ref=2025-118`],
    ['<link>https://bank.example@harbour.example/news/cafe</link>', LINK],
    [`<guid isPermaLink="false">${LINK}</guid>`, null],
    ['<link>java\nscript:alert(1)</link>', null],
    ['<link>data:text/html,hello</link>', null],
    ['<link>see our website</link>', null],
  ];
  for (const [element, url] of cases) {
    assert.equal(read(rss(`<item><title>A</title>${element}</item>`)).items[0]?.url, url, element);
  }
});

test('leaves only prose, one paragraph a line', () => {
  const cases = [
    ['<h2>Fares rise</h2><p>The <b>fer</b>ry costs\n£4.</p>', 'Fares rise\nThe ferry costs £4.'],
    [
      '<ul><li>Two hurt</li><li>Road shut</li></ul>Police came<br>Then left',
      'Two hurt\nRoad shut\nPolice came\nThen left',
    ],
    ['Fares rise\nThe ferry costs £4.', 'Fares rise\nThe ferry costs £4.'],
    [
      'It was opened by the Prime\nMinister and\nher deputy.',
      'It was opened by the Prime Minister and her deputy.',
    ],
    ['<![CDATA[It&rsquo;s open.]]>', 'It’s open.'],
    [
      '&lt;p&gt;R&amp;amp;D rose.&lt;/p&gt;&lt;p&gt;It&amp;#39;s up.&lt;/p&gt;',
      "R&D rose.\nIt's up.",
    ],
    ['Cash&notes fell <5% as <Untitled> sold.', 'Cash&notes fell <5% as <Untitled> sold.'],
    [
      '<figure><img alt="A ferry"><figcaption>Old photo</figcaption></figure><script>x()</script>It sank.',
      'It sank.',
    ],
    [
      '<p>The <a href="/f">ferry</a> sank.</p><ul><li><a href="/o">Mayor quits</a></li></ul> <a href="/">Continue reading...</a>',
      'The ferry sank.',
    ],
    [
      '<p>It sank near [&#8230;]</p><p>The post <a href="/">Ferry sinks</a> appeared first on <a href="/">Harbour Post</a>.</p>',
      'It sank near…',
    ],
    ['<p>It sank.</p><p>(Image credit: Harbour Post)</p>', 'It sank.'],
    ['It sank. Read more at Harbour Post.', 'It sank.'],
    [
      'Pupils now read more books. Most continue reading at home.',
      'Pupils now read more books. Most continue reading at home.',
    ],
    ['<p>It sank.</p><p>Nobody was hurt.</', 'It sank.\nNobody was hurt.'],
  ];
  for (const [markup, text] of cases) assert.equal(articleText(markup).text, text);

  assert.equal(
    articleText('It sank near...', '<p>It sank near Ely.</p>').text,
    'It sank near Ely.'
  );
  assert.equal(articleText('All are safe.', '<p>It sank.</p>').text, 'All are safe.\nIt sank.');
  assert.match(
    articleText('The ferry sank on Monday. '.repeat(500)).text,
    /^.{3900,4000}(?<=Monday\.)$/
  );
});

test('a broken item costs only itself, and is reported', () => {
  const good = (name: string) =>
    `<item><title>${name}</title><link>/${name}</link><description><![CDATA[About ${name}.]]></description></item>`;
  for (const broken of [
    '<item><title>Unclosed<link>/b</link></item>',
    '<item><title>B</title><link>/b</link><description><![CDATA[Unclosed</description></item>',
    '<item><title>No link</title></item>',
    '<item><link>/no-title</link></item>',
    '<item></item>',
  ]) {
    const { items, problems } = read(rss(good('Ferry') + broken + good('Bridge')));
    const texts = items.filter(({ url }) => url).map(({ text }) => text);
    assert.deepEqual([texts, problems.length], [['About Ferry.', 'About Bridge.'], 1], broken);
  }
  const cutOff = read(rss(good('Ferry') + good('Bridge')).slice(0, -50));
  assert.deepEqual([cutOff.items.length, cutOff.problems.length], [1, 1]);
  assert.throws(() => read('<rss version="2.0"><channel><title>News</title>'), /cut-off/);
});

function assertSound(bytes: Uint8Array): void {
  let feed;
  try {
    feed = readFeed({ bytes, url: FEED_URL });
  } catch (error) {
    if (error instanceof FeedError) return;
    throw error;
  }
  for (const { title, text, url, publishedAt } of feed.items) {
    assert.ok(url === null || (/^https?:\/\/\S+$/.test(url) && !/[?&]utm_/.test(url)));
    assert.ok(publishedAt === null || publishedAt.getTime() > 0);
    assert.ok(text.length <= FEED_LIMITS.textLength);
    assert.doesNotMatch(`${title} ${text}`, /[^\P{Cc}\n]|\p{Cs}|<(p|b|script)>|<!\[CDATA\[/u);
  }
}

const debris = fc.oneof(
  fc.constantFrom(
    ...'< > & " <p> </p> <b> <script> <item> </item> <!-- <![CDATA[ ]]> &lt; &amp; &#0; &#xD800; \0 javascript: /a?utm_id=1 12:30 2025-03-04 Mar'.split(
      ' '
    )
  ),
  fc.string({ unit: 'binary', maxLength: 4 })
);

test('a damaged document gives sound items or a FeedError', async () => {
  const damage = fc.array(fc.tuple(fc.nat(500), fc.nat(8), debris), { maxLength: 4 });
  await fc.assert(
    fc.property(fc.constantFrom(...Object.values(DOCUMENTS)), damage, (document, edits) => {
      const damaged = edits.reduce(
        (text, [at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut),
        document
      );
      assertSound(Buffer.from(damaged));
    }),
    { seed: 8, numRuns: 400 }
  );
  await fc.assert(fc.property(fc.uint8Array(), assertSound), { seed: 8 });
});

test('nothing inside one item harms the next', async () => {
  const field = fc.array(debris).map((parts) => parts.join(''));
  const item = fc.record({ title: field, link: field, description: field, pubDate: field });
  await fc.assert(
    fc.property(item, (hostile) => {
      const document = rssDocument([hostile, { title: TITLE, link: LINK }]);
      assertSound(Buffer.from(document));
      assert.equal(read(document).items.at(-1)?.url, LINK);
    }),
    { seed: 8, numRuns: 300 }
  );
});
