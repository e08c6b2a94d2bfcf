import type { Category } from '../contract/categories.ts';
import type { Evidence, Source } from '../contract/story.ts';
import type { ModelError } from '../model/modelClient.ts';

/** One publisher's report, as far as its feed gives it. `text` is plain and may be empty. */
export interface Report extends Source {
  text: string;
  /** The IANA zone of the report's country, in which its "tomorrow" is worked out. */
  timeZone?: string;
  /** It came since the story was last written. */
  isNew?: boolean;
}

/** A headline or a fact, with the passages that support it. */
export interface Line {
  text: string;
  evidence: Evidence[];
}

/** Shown only where a publisher mute would hide the headline, or leave too few facts. */
export interface SpareLine extends Line {
  isHeadline?: boolean;
}

/** A story's lines with their passages. `evidence[i]` supports `facts[i]`. */
export interface Card {
  headline: string;
  headlineEvidence: Evidence[];
  facts: string[];
  evidence: Evidence[][];
  spareLines?: SpareLine[];
}

/** Reports to draft from: one event on the server, one city or topic on the phone. */
export interface Assignment {
  reports: Report[];
  /** 1 when the reports are known to describe one event. */
  maxStories: number;
  /** The city or topic that stories must be about. */
  subject?: string;
  /** The editor's one-line note of what happened. It guides the writer and is never evidence. */
  event?: string;
  /** The published card to bring up to date. The result is then the whole new card. */
  soFar?: Card;
  /** The thread's previous story, which is not to be repeated. */
  background?: Pick<Card, 'headline' | 'facts'>;
  /** The recent stories of a city or topic, one of which a draft may update. */
  recent?: (Pick<Card, 'headline' | 'facts'> & { id: string })[];
}

/** A story in which everything passed the checks. */
export interface CheckedStory extends Card {
  category: Category;
  /** The reports that are quoted. */
  sources: Source[];
  /** The id of the story in `recent` that this one takes the place of. */
  updates?: string;
  /** Earlier lines that are no longer true, such as an old toll. Not those merely crowded out. */
  replaced: { previous: string; current: string | null }[];
}

export interface Refusal {
  text: string;
  reason: string;
}

export interface AssignmentResult {
  stories: CheckedStory[];
  refusals: Refusal[];
  /** The writer or the proofreader gave nothing usable, so the work should wait for another try. */
  unanswered: boolean;
  /** Why a call after the first failed, so that the caller can wait as the service asks. */
  failure?: ModelError;
}

/** `perhaps` is a refusal, unless a trusted proofreader reads the line next. */
export type Reading = boolean | 'perhaps';

/** Judges meaning, which exact checks cannot. A rejection means that the story must wait. */
export interface MeaningCheck {
  /** For each pair, whether the passage supports the claim. */
  supports(pairs: { passage: string; claim: string }[]): Promise<Reading[]>;
}

/** What reads a line after the exact checks. The phone has neither. */
export interface Checking {
  meaning?: MeaningCheck;
  isProofread?: boolean;
  /** Asked when the checks doubt a line but cannot be sure. If true, it goes on to the proofreader. */
  trustsProofreader?: () => Promise<boolean>;
}
