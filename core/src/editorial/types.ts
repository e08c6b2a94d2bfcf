import type { Category } from '../contract/categories.ts';
import type { Evidence, Source } from '../contract/story.ts';

/** One publisher's report, as far as its feed gives it. `text` is plain and may be empty. */
export interface Report extends Source {
  text: string;
}

/** Reports to draft from: one event on the server, one city or topic on the phone. */
export interface Assignment {
  reports: Report[];
  /** 1 when the reports are known to describe one event. */
  maxStories: number;
  /** The city or topic that stories must be about. */
  subject?: string;
}

/** A story in which everything passed the checks. Each source supports at least one fact. */
export interface CheckedStory {
  headline: string;
  headlineEvidence: Evidence[];
  facts: string[];
  evidence: Evidence[][];
  category: Category;
  sources: Source[];
}

export interface Refusal {
  text: string;
  reason: string;
}

export interface AssignmentResult {
  stories: CheckedStory[];
  refusals: Refusal[];
}

/** Judges meaning, which exact checks cannot. A rejection means that the story must wait. */
export interface MeaningCheck {
  /** For each pair, whether the passage supports the claim. */
  supports(pairs: { passage: string; claim: string }[]): Promise<boolean[]>;
  /** These two catch wording that no list of words can. */
  isSlanted?(sentence: string): Promise<boolean>;
  isTeaser?(headline: string): Promise<boolean>;
}
