import { HOUR_MS } from '@evenbrief/core/contract/time';

import { combine } from './cluster.ts';
import { likeness } from './likeness.ts';
import { reconsider } from './secondOpinion.ts';

import type { Embedder } from '../../models/embedder.ts';
import type { Cluster } from './cluster.ts';
import type { SecondOpinion } from './secondOpinion.ts';

/** An event takes no article after this long without one. */
export const MAX_SILENCE_MS = 50 * HOUR_MS;
/** However alike each article is to the last, an event ends this long after it began. */
const MAX_SPAN_MS = 96 * HOUR_MS;
/** Bounds the work for one article, however many events are open. */
const MAX_POSTINGS_READ = 250;
const MAX_CANDIDATES = 5;
/** So few can all be compared, which finds the report that shares no word with its event. */
const FEW_EVENTS = 40;
/** An event that shares less than this of what the best one does is not worth comparing. */
const LEAST_SHARE_OF_BEST = 0.4;
const MAX_RECONSIDERED = 2;
const LIKENESS_TO_JOIN = 0.52;
const LIKENESS_TO_MERGE = 0.56;
/** Keeps a shared term from looking common while only a few events are open. */
const ASSUMED_EVENTS = 200;

export interface Grouping {
  /** The events that were started or grew. */
  changed: Cluster[];
  /** Event ids by article id. */
  eventOf: Map<number, number>;
  /** For each event that proved to be part of another, the id of that other. */
  absorbed: Map<number, number>;
}

interface Entry {
  event: Cluster;
  /** The weight that it shares with the event being looked for. Zero between searches. */
  shared: number;
}

function canMeet(a: Cluster, b: Cluster): boolean {
  const silence = Math.max(a.firstAt, b.firstAt) - Math.min(a.lastAt, b.lastAt);
  const span = Math.max(a.lastAt, b.lastAt) - Math.min(a.firstAt, b.firstAt);
  return silence <= MAX_SILENCE_MS && span <= MAX_SPAN_MS;
}

/** The open events, searchable by term. It knows nothing of the database or the clock. */
export class EventIndex {
  readonly #events = new Map<number, Entry>();
  readonly #byTerm = new Map<string, Map<Entry, number>>();
  readonly #meaningWeight: number;

  constructor(embedder: Embedder) {
    this.#meaningWeight = embedder.weight;
  }

  /** Counted in events, not articles, so that a big event's own names stay rare. */
  readonly #rarity = (term: string): number =>
    Math.log((this.#events.size + ASSUMED_EVENTS) / (1 + (this.#byTerm.get(term)?.size ?? 1)));

  put(event: Cluster): void {
    this.#remove(event.id);
    const entry = { event, shared: 0 };
    this.#events.set(event.id, entry);
    const length = Math.hypot(...event.terms.values());
    event.terms.forEach((weight, term) => {
      const holders = this.#byTerm.get(term) ?? new Map<Entry, number>();
      if (holders.size === 0) this.#byTerm.set(term, holders);
      holders.set(entry, weight / length);
    });
  }

  forgetSilentBefore(time: number): void {
    for (const { event } of this.#events.values()) if (event.lastAt < time) this.#remove(event.id);
  }

  /** Adds each article, in the order given, to the event that it reports, or starts one. */
  async group(articles: Cluster[], ask?: SecondOpinion): Promise<Grouping> {
    const eventOf = new Map<number, number>();
    const absorbed = new Map<number, number>();
    for (const article of articles) {
      const match = await this.#bestMatch(article, LIKENESS_TO_JOIN, ask);
      let event = match ? combine(match, article) : article;
      eventOf.set(article.id, event.id);
      // Early reports of one event can be too unlike to meet until later ones bridge them.
      let twin = match && (await this.#bestMatch(event, LIKENESS_TO_MERGE, ask));
      while (twin) {
        const [larger, smaller] = twin.size >= event.size ? [twin, event] : [event, twin];
        this.#remove(smaller.id);
        absorbed.set(smaller.id, larger.id);
        for (const ids of [eventOf, absorbed]) {
          for (const [key, id] of ids) if (id === smaller.id) ids.set(key, larger.id);
        }
        event = combine(larger, smaller);
        twin =
          this.#events.size <= FEW_EVENTS
            ? await this.#bestMatch(event, LIKENESS_TO_MERGE, ask)
            : undefined;
      }
      this.put(event);
    }
    const changed = [...new Set(eventOf.values())].flatMap(
      (id) => this.#events.get(id)?.event ?? []
    );
    return { changed, eventOf, absorbed };
  }

  #remove(id: number): void {
    const entry = this.#events.get(id);
    if (!entry) return;
    this.#events.delete(id);
    for (const term of entry.event.terms.keys()) {
      const holders = this.#byTerm.get(term);
      holders?.delete(entry);
      if (holders?.size === 0) this.#byTerm.delete(term);
    }
  }

  /** The few events that share the most weight in rare terms. */
  #candidates(wanted: Cluster): Cluster[] {
    if (this.#events.size <= FEW_EVENTS) {
      return [...this.#events.values()].flatMap(({ event }) =>
        event.id !== wanted.id && canMeet(event, wanted) ? event : []
      );
    }
    const postings = [...wanted.terms]
      .map(([term, weight]) => ({
        holders: this.#byTerm.get(term),
        weight: weight * this.#rarity(term) ** 2,
      }))
      .sort((a, b) => b.weight - a.weight);

    const sharers: Entry[] = [];
    let read = 0;
    for (const { holders, weight } of postings) {
      holders?.forEach((held, entry) => {
        if (entry.shared === 0) sharers.push(entry);
        entry.shared += weight * held;
      });
      read += holders?.size ?? 0;
      if (read > MAX_POSTINGS_READ) break;
    }
    const best: { event: Cluster; share: number }[] = [];
    for (const entry of sharers) {
      const { event, shared: share } = entry;
      entry.shared = 0;
      const isAmongBest = share > (best[MAX_CANDIDATES - 1]?.share ?? 0);
      if (isAmongBest && event.id !== wanted.id && canMeet(event, wanted))
        best.splice(best.findLastIndex((other) => other.share >= share) + 1, 0, { event, share });
    }
    const least = LEAST_SHARE_OF_BEST * (best[0]?.share ?? 0);
    return best
      .slice(0, MAX_CANDIDATES)
      .flatMap(({ event, share }) => (share >= least ? event : []));
  }

  async #bestMatch(
    wanted: Cluster,
    threshold: number,
    ask: SecondOpinion | undefined
  ): Promise<Cluster | undefined> {
    const openEvents = this.#events.size;
    const yardstick = { meaningWeight: this.#meaningWeight, openEvents, rarity: this.#rarity };
    const matches = this.#candidates(wanted)
      .map((event) => ({ event, margin: likeness(wanted, event, yardstick) - threshold }))
      .sort((a, b) => b.margin - a.margin);
    for (const { event, margin } of matches.slice(0, MAX_RECONSIDERED)) {
      if (ask ? await reconsider(wanted, event, { margin, openEvents }, ask) : margin > 0)
        return event;
    }
    return undefined;
  }
}
