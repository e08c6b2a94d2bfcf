import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import * as fc from 'fast-check';

import { weighClaim } from './evidence.ts';

import type { Report } from './types.ts';

const report = (text: string, publisher = 'The Tarn Post', title = ''): Report => ({
  publisher,
  title,
  text,
  url: `https://news.example/${encodeURIComponent(publisher)}`,
  publishedAt: '2026-03-02T08:00:00Z',
});

const weigh = (claim: string, ...reports: Report[]) => weighClaim(claim, reports);

const CRASH = 'A coach crashed near Tarn on Monday, killing twelve people and injuring 40.';
const RATES =
  'The Bank of Velia raised its main rate from 3.5% to 4%, and inflation was 6 per cent.';

describe('a true fact finds its passage despite', () => {
  const cases: [string, string, string][] = [
    [
      'a capital on its first word',
      'Late on Monday, divers recovered the ship’s bell.',
      'Divers recovered the ship’s bell.',
    ],
    [
      'a first word that the source lacks',
      'The ship’s bell was recovered from the harbour on Monday.',
      'Crews recovered the ship’s bell from the harbour on Monday.',
    ],
    ['digits for a word', CRASH, '12 people were killed in a coach crash near Tarn.'],
    ['a word for digits', CRASH, 'Forty people were injured in the crash.'],
    [
      'a long number in words',
      'Two hundred and twenty-five homes lost power.',
      '225 homes lost power.',
    ],
    ['a short scale', 'The bridge cost $3.2bn.', 'The bridge cost 3.2 billion dollars.'],
    ['"percent" for "per cent"', RATES, 'Inflation was 6 percent.'],
    ['leaving out the old level', RATES, 'The Bank of Velia raised its main rate to 4%.'],
    ['one of two figures', 'Exports rose 4% in May while imports rose 9%.', 'Imports rose 9%.'],
    [
      'one of two sums',
      'The budget gives £5m to schools and £9m to hospitals.',
      'The budget gives £9 million to hospitals.',
    ],
    [
      'a noun shared by two figures',
      'The blast killed 3 miners and injured 14.',
      '14 miners were injured in the blast.',
    ],
    [
      'a figure moved next to another’s noun',
      'So far 457 deaths have been recorded in 21 countries.',
      'There are 457 deaths in 21 countries.',
    ],
    [
      'a headline’s source given in other words',
      'Most Velians back the new dam: poll',
      'In a poll, most Velians back the new dam.',
    ],
    ['"died" for "killed"', CRASH, 'Twelve people died in a coach crash on Monday.'],
    [
      'the passive voice',
      'Velia attacked Norland at dawn.',
      'Norland was attacked by Velia at dawn.',
    ],
    [
      'an abbreviation',
      'The United States recalled its envoy to France.',
      'The U.S. recalled its envoy to France.',
    ],
    [
      'missing accents',
      'José Muñoz won the São Paulo marathon.',
      'Jose Munoz won the Sao Paulo marathon.',
    ],
    [
      'another form of a negation',
      'The roof fell in, but there were no injuries at the school.',
      'Nobody was injured at the school.',
    ],
    [
      'a moved negation',
      'Divers did not find any trace of the boat.',
      'Divers found no trace of the boat.',
    ],
    ['"one" for "a"', 'A walker was hurt on the ridge.', 'One walker was hurt on the ridge.'],
    [
      'a reworded score',
      'Rovers won 2-0 at Tarn, their third win.',
      'Rovers had a 2-0 win at Tarn.',
    ],
    [
      'a negation elsewhere',
      'The school roof fell in on Monday, but nobody was hurt.',
      'The school roof fell in on Monday.',
    ],
    [
      'a plan elsewhere',
      'Orla Foods opened a Tarn bakery and plans to hire 40 staff.',
      'Orla Foods opened a Tarn bakery.',
    ],
    [
      'another word for an allegation',
      'Anton Reyl allegedly took bribes.',
      'Anton Reyl is accused of taking bribes.',
    ],
    [
      'a warrant reworded',
      'A warrant was issued for the arrest of Anton Reyl.',
      'An arrest warrant was issued for Anton Reyl.',
    ],
    [
      'a moved attribution',
      'The scheme created 900 jobs, the minister said.',
      'The minister said the scheme created 900 jobs.',
    ],
    [
      'a company’s own plan',
      'Orla Foods said it will close its Tarn bakery.',
      'Orla Foods will close its Tarn bakery.',
    ],
    [
      'other quotation marks',
      'Ilves said the dam was “safe for now”.',
      'Ilves said the dam was "safe for now."',
    ],
    ['crediting the publisher', CRASH, 'Twelve people were killed, according to the Tarn Post.'],
  ];
  for (const [name, source, claim] of cases) {
    test(name, async () => {
      const { url } = report(source);
      const { evidence, fault } = await weigh(claim, report(source));
      assert.deepEqual([evidence, fault], [[{ url, quote: source }], null]);
    });
  }
});

test('a figure is credited only to the publisher that gave it', async () => {
  const reports = [
    report(CRASH),
    report('Fourteen people died in the coach crash.', 'Velia Herald'),
  ];
  const right = await weigh(
    'The Tarn Post reported 12 deaths, while Velia Herald reported 14.',
    ...reports
  );
  const wrong = await weigh(
    'The Tarn Post reported 14 deaths, while Velia Herald reported 12.',
    ...reports
  );
  assert.deepEqual(
    right.evidence.map(({ url }) => url),
    reports.map(({ url }) => url)
  );
  assert.deepEqual(wrong.evidence, []);
});

test('a fact that joins title and text quotes both', async () => {
  const source = report(
    'She won by two minutes.',
    'The Tarn Post',
    'Mira Oduya wins Tarn marathon'
  );
  const { evidence } = await weigh('Mira Oduya won the Tarn marathon by two minutes.', source);
  assert.deepEqual(
    evidence.map(({ quote }) => quote),
    [source.title, source.text]
  );
});

test('the newsroom that did the reporting is quoted, and not a reprint', async () => {
  const reprint = { ...report(CRASH, 'Velia Herald'), newsroom: 'Wire' };
  const own = report(CRASH, 'Wire');
  assert.deepEqual((await weigh(CRASH, reprint, own)).evidence, [{ url: own.url, quote: CRASH }]);
});

test('the check of meaning can refuse a rewording, and is not asked about a copy or a safe cut', async () => {
  const asked: string[] = [];
  const meaning = {
    supports: async (pairs: { claim: string }[]) => pairs.map(({ claim }) => asked.push(claim) < 0),
  };
  const claims = [CRASH, 'A coach crashed near Tarn.', 'Near Tarn there was a coach crash.'];
  const found = await Promise.all(
    claims.map((claim) => weighClaim(claim, [report(CRASH)], { meaning }))
  );
  assert.deepEqual(
    found.map(({ evidence }) => evidence.length),
    [1, 1, 0]
  );
  assert.deepEqual(asked, claims.slice(2));
});

test('a near synonym, the passive or another order of a list is no fault', async () => {
  for (const [source, claim] of [
    ['About 900 cars use the bridge each day.', 'Roughly 900 cars use the bridge daily.'],
    ['Nordbank bought Finlo on Monday.', 'Finlo was acquired by Nordbank on Monday.'],
    ['Velia and Norland signed a treaty.', 'Norland and Velia signed a treaty.'],
  ] as const) {
    assert.equal((await weigh(claim, report(source))).fault, null, claim);
  }
});

test('every quote is word for word and at most 300 characters, whatever the text', async () => {
  const word = fc.oneof(
    fc.constantFrom(...`${CRASH} ${RATES} Dr. "no" \n 🙂`.split(' ')),
    fc.string({ unit: 'grapheme' })
  );
  let quotes = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(word, { minLength: 5, maxLength: 150, size: 'max' }),
      fc.nat(100),
      async (words, start) => {
        const text = words.join(' ');
        const { evidence } = await weigh(
          words
            .slice(start % words.length)
            .slice(0, 8)
            .join(' '),
          report(text)
        );
        quotes += evidence.length;
        return evidence.every(
          ({ quote }) => quote.length <= 300 && quote.isWellFormed() && text.includes(quote)
        );
      }
    ),
    { seed: 7, numRuns: 150 }
  );
  assert.ok(quotes > 50);
});
