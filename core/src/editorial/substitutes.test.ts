import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sampleReport as report, writeScripted } from '@evenbrief/dev/testing/scriptedWriter';

import { isRefusal, sift } from './sift.ts';
import { isPlainTitle } from './wording/wording.ts';

/** What the phone publishes for a line, given a report's title and sentences. */
async function published(text: string, ...source: string[]) {
  const kind = text.endsWith('.') ? 'fact' : 'headline';
  const outcome = await sift({ text, kind, cited: [] }, [report('Post', source)], {});
  return isRefusal(outcome) ? undefined : outcome.text;
}

test('a fact never gives way to a sentence that needs another, or that says something else', async () => {
  for (const [fact, ...source] of [
    [
      'Investigations are underway for the Tarn crash.',
      'Bus crashes in Tarn',
      'Investigations are underway for both incidents.',
    ],
    [
      'Former Velia bowler Anton Reyl supported Ilves against calls to retire early.',
      '',
      'Former Velia bowler Anton Reyl has declared Ilves the best batter of the decade.',
      'He also supported Ilves against calls to retire early.',
    ],
    [
      'Marot stands by his comments on the dam, as justice secretary.',
      'Marot defends dam remarks',
      'The justice secretary stands by his comments on the dam.',
    ],
  ]) {
    assert.equal(await published(fact, ...source), undefined, fact);
  }
});

test('a title with a label or an opening quotation is not plain', () => {
  for (const title of [
    'Night horror: Lorry crashes on Tarn ring road',
    "'Like a slum', says Tarn mayor of the docks",
    "Ex-captain on Reyl and Ilves - 'Play at home'",
    'Alarm as Velia closes Tarn hospital',
    'Tarn Ferries Will Stop Tomorrow As Crews Strike',
  ]) {
    assert.equal(isPlainTitle(title), false, title);
  }
  for (const title of ['Tarn mill fire was set on purpose: police', 'Tarn polls close at 10:30']) {
    assert.equal(isPlainTitle(title), true, title);
  }
});

test('a headline gives way to a part of a title only if the report’s text agrees', async () => {
  const [headline, part] = ['Orla drops plans for Tarn bakery', 'Orla drops Tarn bakery plans'];
  const text = 'Orla has dropped its plans for a Tarn bakery';
  assert.equal(await published(headline, `Bread war: ${part}`, `${text}.`), part);
  assert.equal(await published(headline, `Union: ${part}`, `${text}, the union said.`), undefined);
});

test('a failed headline never gives way to a title with another toll than the facts', async () => {
  const facts = [
    'Rebels killed at least 61 people at a Tarn funeral.',
    'Troops reached Tarn at dawn.',
  ];
  const reports = [
    report('Post', ['Rebels attack Tarn funeral', ...facts]),
    report('Herald', [
      'Rebels kill at least 89 in Tarn attacks',
      'Of the 89 dead, 61 were at a funeral.',
    ]),
  ];
  const { stories } = await writeScripted({ reports }, [
    { headline: 'Rebels kill at least 900 in Tarn attacks', facts },
  ]);
  assert.equal(stories[0]?.headline, reports[0].title);
});

test('the cuts that headlines make are published as written', async () => {
  for (const [line, source] of [
    ['Orla raises $5 million', 'Rocket startup Orla raises $5 million in new round'],
    ['Marot to open Tarn dam', 'Prime Minister Ana Marot will open the Tarn dam on Monday.'],
    ['Team drops name after protests', 'Team drops name after mass protests'],
    ['Orla will film three productions.', 'Orla will film three major productions.'],
    ['Agents make arrests', 'Agents make arrests minutes after judge blocks troops'],
    ['Lawmakers write to Marot', "'Mend the ties': Lawmakers write to Marot"],
    ['The Tarn mill employs 40.', 'The Tarn mill, which employs 40, was hit by lightning.'],
  ]) {
    assert.equal(await published(line, '', source), line);
  }
});

test('cuts that look like them and change the sense are not', async () => {
  for (const [line, source] of [
    ['Reyl paid the fine', 'Police doubt boss Reyl paid the fine'],
    ['Reyl paid the fine', 'Rivals hint boss Reyl paid the fine'],
    ['Marot to open Tarn dam', 'Marot will not open the Tarn dam.'],
    ['Man held with gun', 'Man held with toy gun'],
    ['Two hurt in attack', 'Two hurt in suspected attack'],
    ['Reyl died after surgery.', 'Reyl died after refusing surgery.'],
    ['Velia reports 40 deaths.', 'Velia reports 40 fewer deaths.'],
    ['Velia reports 40 deaths.', 'Velia reports 40 extra deaths.'],
    ['Velia reports 40 deaths.', 'Velia reports 40 cattle deaths.'],
    ['Reyl died after an attack.', 'Reyl died after a heart attack.'],
    ['The leak is not a threat.', 'The leak is not a major threat.'],
    ['Reyl forged the will', 'Ilves: Reyl forged the will'],
    ['Reyl employs 40.', 'The son of Reyl, who employs 40, was hit by lightning.'],
  ]) {
    assert.notEqual(await published(line, '', source), line, source);
  }
});
