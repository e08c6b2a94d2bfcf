import assert from 'node:assert/strict';
import { test } from 'node:test';

import { agreeingMeaning, sampleReport } from '@evenbrief/dev/testing/scriptedWriter';

import { isRefusal, sift } from '../sift.ts';

const SERVER = { meaning: agreeingMeaning, isProofread: true };

async function isKept(source: string, text: string, checking: object) {
  const reports = [sampleReport('Post', ['', source])];
  const outcome = await sift({ text, kind: 'fact', cited: [] }, reports, checking);
  return !isRefusal(outcome) && outcome.text === text;
}

for (const [line, endings] of Object.entries({
  'A nurse poisoned two patients': [
    ', prosecutors told jurors',
    ', residents told the Tarn Herald on Monday',
    ', a witness testified',
    ', a lawsuit states',
    ', court documents show',
  ],
  'Kessa will study a link between salt and asthma': [
    ', which has been debunked',
    ', in spite of a consensus that there is none',
  ],
  'Dorn said the vote was rigged': [
    ', without providing evidence',
    ', a claim that courts have rejected',
  ],
  'Dorn was convicted of fraud': [', a verdict that was later overturned'],
  'Halden Steel closed its mill': [
    ' a decade ago',
    ' in the 1990s',
    ' in early 2009',
    ' during the 2008 crisis',
    ' last summer',
    ' last October',
  ],
})) {
  test(`"${line}" keeps the words that qualify it`, async () => {
    for (const source of endings.map((ending) => `${line}${ending}.`)) {
      for (const checking of [SERVER, {}]) {
        assert.equal(await isKept(source, `${line}.`, checking), false, source);
        assert.equal(await isKept(source, source, checking), true, source);
      }
    }
  });
}

test('credits and notes to the reader are never facts', async () => {
  for (const text of [
    'Reporting by Jane Orr; editing by Tom Lee.',
    'Norland Press writer Jane Orr in Tarn contributed.',
    'A subscription is required to view the rest.',
    'Check back for updates.',
    'The Tarn Post has contacted the council for comment.',
  ]) {
    assert.equal(await isKept(text, text, SERVER), false, text);
  }
});

test('a true line is not refused for a word that only looks like a verb, a denial or a speaker', async () => {
  for (const [source, line] of [
    ['Singer Anton Reyl has passed away at 80.', 'Singer Anton Reyl died at 80.'],
    ['Trio win Tarn prize for physics', 'Three win Tarn prize for physics'],
    ['Velia upgraded to top rating by Tixly', 'Tixly upgraded Velia to top rating.'],
    ['Velia holds LG polls in Tarn in March', 'The Tarn polls are held in March.'],
    [
      'In a patient, the kidney worked without signs of rejection.',
      'The kidney worked without signs of rejection in a patient.',
    ],
    [
      "Reyl awarded Tarn prize for physics; 'I am stunned,' says Reyl",
      'Reyl was awarded the Tarn prize for physics.',
    ],
    ['Firms struggle to assess flood risks', 'Firms struggle to assess their flood risks.'],
    ['Those rescued included guides and herders.', 'Those rescued included guides and herders.'],
    ['Velian PM says the dam will open.', "Velia's prime minister says the dam will open."],
    ['Tarn Tour riders voted to stop.', 'Tarn riders voted to stop.'],
    ['Half a dozen MPs have resigned.', 'Six MPs have resigned.'],
    [
      'Reading scores fell in Velia, according to the national assessment.',
      'Reading scores fell in Velia.',
    ],
    ['After the dam vote, Reyl told police he had left.', 'The dam vote was held.'],
  ]) {
    assert.equal(await isKept(source, line, SERVER), true, line);
  }
});
