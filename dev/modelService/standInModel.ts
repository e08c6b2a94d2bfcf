import { chooseLines } from './chooseLines.ts';
import { draftStories } from './draftStories.ts';
import { proofreadCard } from './proofreadCard.ts';
import { editNews } from './standInEditor.ts';

import type { PromptData } from '@evenbrief/core/editorial/prompt';
import type { ProofData } from '@evenbrief/core/editorial/proofread';
import type { ModelAnswer, ModelClient, ModelRequest } from '@evenbrief/core/model/modelClient';
import type { ScriptData } from '@evenbrief/server/briefs/script/scriptEditor';
import type { EditorData } from '@evenbrief/server/editing/prompt';

const CHARACTERS_PER_TOKEN = 4;

const tokensIn = (text: string): number => Math.ceil(text.length / CHARACTERS_PER_TOKEN);

/** Does whichever job it is sent the data for. Anything else, such as a key check, gets "OK". */
export function answerPrompt({ system, user }: Pick<ModelRequest, 'system' | 'user'>): ModelAnswer {
  let text = 'OK';
  if (user.startsWith('{"now"')) text = JSON.stringify(editNews(JSON.parse(user) as EditorData));
  if (user.startsWith('{"assignments"')) {
    const { assignments } = JSON.parse(user) as PromptData;
    text = JSON.stringify({ stories: assignments.flatMap(draftStories) });
  }
  if (user.startsWith('{"cards"')) {
    text = JSON.stringify({ cards: (JSON.parse(user) as ProofData).cards.map(proofreadCard) });
  }
  if (user.startsWith('{"airs"')) {
    text = JSON.stringify({ stories: chooseLines(JSON.parse(user) as ScriptData) });
  }
  return { text, usage: { inputTokens: tokensIn(system + user), outputTokens: tokensIn(text) } };
}

/** The stand-in model without HTTP, for replays and tests. */
export const standInModel: ModelClient = {
  complete: async (request) => answerPrompt(request),
};
