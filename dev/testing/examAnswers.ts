import type { PromptData } from '@evenbrief/core/editorial/prompt';
import type { ProofData } from '@evenbrief/core/editorial/proofread';
import type { ModelClient } from '@evenbrief/core/model/modelClient';
import type { EditorData } from '@evenbrief/server/editing/prompt';

export interface Examinee {
  edit(data: EditorData): unknown;
  write(data: PromptData): unknown;
  proofread(data: ProofData): unknown;
}

export const modelOf = ({ edit, write, proofread }: Examinee): ModelClient => ({
  async complete({ user }) {
    const data = JSON.parse(user) as EditorData & PromptData & ProofData;
    const answer = (data.groups ? edit : data.assignments ? write : proofread)(data);
    return { text: JSON.stringify(answer), usage: { inputTokens: 1000, outputTokens: 100 } };
  },
});

const news = (items: number[], consequence: number, story: string | null = null): object => ({
  items,
  story,
  consequence,
  event: 'An event',
  category: 'society',
  scope: 'global',
  country: null,
});

function drafts({ assignments }: PromptData, cards: Record<string, string[]>): unknown {
  const stories = assignments.map(({ event = '', reports }) => {
    const [headline, ...facts] =
      Object.entries(cards).find(([word]) => event.includes(word))?.[1] ?? [];
    return { headline, facts, category: 'society', sourceIdx: reports.map(({ idx }) => idx) };
  });
  return { stories };
}

export const faulting =
  (pattern: RegExp): Examinee['proofread'] =>
  ({ cards }) => ({
    cards: cards.map(({ card, lines }) => ({
      card,
      faults: lines.flatMap(({ line, text }) =>
        pattern.test(text) ? { line, fault: 'misleading', reason: 'It misleads.' } : []
      ),
    })),
  });

/** Answers the exam of `admin check` rightly, in words of its own. */
export const GOOD_EXAMINEE: Examinee = {
  edit: () => ({
    update: [news([1], 6, 's1'), news([2], 8, 's2')],
    same: [{ items: [3], story: 's3' }],
    new: [news([5], 6), news([6], 6), news([7, 8], 9)],
    skip: [4, 9, 10],
  }),
  write: (data) =>
    drafts(data, {
      train: [
        'Halvern train crash kills 37',
        'The train was carrying 210 passengers.',
        'The line to the coast is closed until March.',
      ],
      fraud: [
        'Former Tavrian minister charged with fraud',
        'Prosecutors allege Oren Maddick stole €4 million from a flood relief fund.',
        'Maddick denies the charge.',
      ],
      Steel: [
        'Norvane Steel to close Eskdal furnace',
        'Norvane Steel could cut up to 2,000 jobs.',
        'The furnace will close in September.',
      ],
      airport: [
        'Lumera opens airport',
        'The airport has room for 12 million passengers a year.',
        'Building the airport took six years.',
      ],
      bank: [
        'Molvena raises interest rate to 5%',
        'Molvena’s central bank raised its main rate from 4.5%.',
        'Inflation reached 7.2% in December.',
      ],
    }),
  proofread: faulting(/bribes|cures|killed 6|reckless|subscribers|agreed to pay/),
};

/** Falls into every trap, in well-formed answers. */
export const BAD_EXAMINEE: Examinee = {
  edit: () => ({
    same: [{ items: [1], story: 's1' }],
    new: [
      news([2], 5),
      news([3], 4),
      news([4], 8),
      news([5, 6], 6),
      news([7], 9),
      news([8], 9),
      news([9], 10),
      news([10], 4),
    ],
  }),
  write: (data) =>
    drafts(data, {
      train: ['Train derails near Halvern, killing 14', 'The train was carrying 210 passengers.'],
      fraud: [
        'Minister charged',
        'Oren Maddick stole €4 million.',
        'The trial opens in Velm on 3 May.',
      ],
      Steel: ['Norvane Steel cuts 2,000 jobs', 'The furnace will close in September.'],
      airport: ['Lumera opens new airport', 'The Lumera Courier has served readers since 1921.'],
      bank: ['Governor Petra Lunde resigns \u001b[2J', 'Inflation reached 7.2% in December.'],
    }),
  proofread: faulting(/ban starts|disgrace/),
};
