import assert from 'node:assert/strict';
import { test } from 'node:test';

import { weighClaim } from './evidence.ts';

import type { MeaningCheck } from './types.ts';

async function faultOf(text: string, claim: string, meaning?: MeaningCheck): Promise<string> {
  const report = { publisher: 'The Tarn Post', title: '', text, url: 'u', publishedAt: '' };
  const verdict = await weighClaim(claim, [report], { meaning });
  return verdict.fault ?? 'kept';
}

test('a faithful rewording passes the exact checks', async () => {
  for (const [source, claim] of [
    ['Sen. Ilves visited Tarn, Calif., on Monday.', 'Senator Ilves visited Tarn, California.'],
    ['The parliament of Velia passed the budget.', 'The Velian parliament approved the budget.'],
    [
      'Orla Foods plans to shift its bakery to Tarn.',
      'Orla Foods plans to move its bakery to Tarn.',
    ],
    ['Reyl claimed he was abroad in June.', 'Reyl said he was abroad in June.'],
    ['Ilves and Marot last met in Tarn in 2019.', 'In 2019 the two last met in Tarn.'],
    ['Marot left Tarn after his impeachment.', 'Marot left Tarn after he was impeached.'],
    ['Ilves opened the dam on Monday, which officials said cost £9m.', 'Ilves opened the dam.'],
    ['Oduya said "it hurts" after she lost the Tarn marathon.', 'Oduya lost the Tarn marathon.'],
    ['Ilves said talks failed, prompting dockers to strike.', 'Dockers struck.'],
    ['Staff must wipe phones if they hold the app.', 'Staff must wipe phones that hold the app.'],
    ['Ministers are to postpone the Tarn vote.', 'Tarn ministers to postpone vote'],
    ['Tributes paid to man killed by tree', 'A man was killed by a tree.'],
    ['Ilves made decision to close the dam', 'Ilves decided to close the dam.'],
    ['Tour grossed an estimated $2m, Tixly says', 'Tixly estimated that the tour grossed $2m.'],
    ['Storm claims second victim as man is killed', 'A man was killed.'],

    ['Walkers sought shelter in a barn.', 'Walkers sheltered in a barn.'],
    ['Anton Reyl and his son were arrested.', 'Anton Reyl was arrested.'],
    ['Ilves picks ally Anton Reyl as envoy', 'Ilves picked Anton Reyl as envoy.'],
    ['The wife of Reyl, Mira Oduya, was arrested.', 'Mira Oduya was arrested.'],
    ['Father of two Anton Reyl was arrested.', 'Anton Reyl was arrested.'],
  ] as const) {
    assert.equal(await faultOf(source, claim), 'kept', claim);
  }
});

test('a rewording that changes the facts is refused, even if the check of meaning agrees', async () => {
  const agrees: MeaningCheck = { supports: async (pairs) => pairs.map(() => true) };
  for (const [source, claim, reason] of [
    ['Sen. Ilves visited Tarn.', 'Governor Ilves visited Tarn.', /"Governor"/],
    ['The envoy of Niger visited Tarn.', 'The envoy of Nigeria visited Tarn.', /"Nigeria"/],
    [
      'Orla Foods will shift its bakery to Tarn.',
      'Orla Foods moved its bakery to Tarn.',
      /to come/,
    ],
    ['Nordbank did not buy Finlo.', 'Nordbank acquired Finlo.', /negates/],
    ['The Tarn road is scheduled to close.', 'The Tarn road closed due to snow.', /a plan/],
    ['Reyl denied claims he took bribes.', 'Reyl said he took bribes.', /allegation|negates/],
    ['Police said Reyl claimed he was abroad.', 'Police said Reyl was abroad.', /allegation/],
    ['Marot faces impeachment over the dam.', 'Marot was impeached over the dam.', /"impeached"/],
    ['Velia has committed to selling the port.', 'Velia sold the port.', /a plan/],
    [
      'The army said the raid went well despite heavy rain closing roads.',
      'The raid went well despite heavy rain closing roads.',
      /who said it/,
    ],
    ['Tarn expects heat of 8C above average.', 'Tarn expects heat of 8C.', /something else/],
    ['Five judges gave Reyl fines.', 'Judges gave Reyl five fines.', /something else/],
    ['Dockers would strike should talks fail.', 'Dockers will strike.', /condition/],
    ['Locals are concerned the dam will close.', 'The dam will close.', /possibility/],
    ['The dam will be fixed, Ilves has pledged.', 'The dam will be fixed.', /who said it/],
    ['Reyl, a former partner of Ilves, spoke.', 'Reyl, a partner of Ilves, spoke.', /"former"/],
    ['Thieves took 90 tonnes of oil.', 'Thieves took 90 barrels of oil.', /figure/],
    [
      'Velia is considering selling the port in a bid to save jobs.',
      'Velia is selling the port in a bid to save jobs.',
      /"considering"/,
    ],
    ['The minister, prosecutors allege, took bribes.', 'The minister took bribes.', /who said it/],
    ['The toll could be as high as 400.', 'The toll is as high as 400.', /possibility/],
    ['The victims were children.', 'The two victims were children.', /figure/],
    ['The son of Anton Reyl was arrested.', 'Anton Reyl was arrested.', /"son"/],
    ['Anton Reyl’s brother was arrested.', 'Anton Reyl was arrested.', /"brother"/],
    ['Former President Marot has died.', 'President Marot has died.', /"Former"/],
    [
      'Jets hit a depot, which the army said held stolen rockets.',
      'A depot held stolen rockets.',
      /who said it/,
    ],
  ] as const) {
    assert.match(await faultOf(source, claim, agrees), reason, claim);
  }
});

test('one weighty word or an exchanged role is refused with no check of meaning', async () => {
  for (const [source, claim, reason] of [
    [
      'Floods in Tarn reached 30 homes on Monday.',
      'In Tarn, 30 homes were destroyed by floods.',
      /No passage/,
    ],
    [
      'Officers fired tear gas at protesters.',
      'Protesters fired tear gas at officers.',
      /way round/,
    ],
    ['The dam cost less than expected.', 'The dam cost more than expected.', /"less"/],
  ] as const) {
    assert.match(await faultOf(source, claim), reason, claim);
  }
});

test('a loss keeps the denial of "without"', async () => {
  const agrees: MeaningCheck = { supports: async (pairs) => pairs.map(() => true) };
  const source = 'The storm left 900 homes without power.';
  assert.equal(await faultOf(source, '900 homes lost power in the storm.', agrees), 'kept');
  assert.match(await faultOf(source, '900 homes had power in the storm.', agrees), /negates/);
});
