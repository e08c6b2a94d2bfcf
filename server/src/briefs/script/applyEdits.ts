import { standsAlone } from './wording.ts';

import type { ScriptEdits, StoryEdit } from '../../storage/schema/briefs.ts';
import type { Copy, ScriptLine } from './storyLines.ts';
import type { Item } from './threadItem.ts';

export const copiesOf = ({ main, latest }: Item): Copy[] => (latest ? [main, latest] : [main]);

export const linesOnOffer = ({ headline, facts }: Copy): ScriptLine[] =>
  headline ? [headline, ...facts] : facts;

/** The story's edit, unless the story has since gained a line or lost one that was chosen. */
export function editOf(copy: Copy, edits: ScriptEdits): StoryEdit | undefined {
  const edit = edits[copy.story.id];
  const texts = linesOnOffer(copy).map(({ text }) => text);
  const holds =
    texts.every((text) => edit?.offered.includes(text)) &&
    edit?.read.every((text) => texts.includes(text));
  return holds ? edit : undefined;
}

function editedCopy(copy: Copy, edits: ScriptEdits): Copy {
  const edit = editOf(copy, edits);
  if (!edit) return copy;
  const { story, headline, spareHeadline } = copy;
  const [first] = edit.read;
  // Any of these can come first once a mute has taken the lines before it.
  const canLead = (text: string): boolean =>
    text === first || (edit.opens.includes(text) && standsAlone(text, story));
  const facts = edit.read
    .flatMap((text) => copy.facts.filter((fact) => fact.text === text))
    .map(({ needsLead, ...line }) => (canLead(line.text) ? line : { ...line, needsLead: true }));
  return {
    ...copy,
    headline: headline && [first, ...edit.opens].includes(headline.text) ? headline : undefined,
    spareHeadline: edit.opens.includes(spareHeadline?.text ?? '') ? spareHeadline : undefined,
    facts,
    chosenLead: first === headline?.text ? 'headline' : 'fact',
  };
}

/** The item with only the lines that the model chose. Null if it chose none. */
export function editedItem(item: Item, edits: ScriptEdits): Item | null {
  const [main, latest] = copiesOf(item)
    .map((copy) => editedCopy(copy, edits))
    .filter(({ facts }) => facts.length > 0);
  return main ? { ...item, main, latest } : null;
}
