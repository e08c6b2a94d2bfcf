import { DateTime } from 'luxon';

// Beside the words on this page, a brief holds only published headlines and facts.

export function greeting(date: string): string {
  const day = DateTime.fromISO(date, { zone: 'utc', locale: 'en' }).toFormat('cccc, d LLLL yyyy');
  return `Good morning. This is Evenbrief for ${day}.`;
}

export const EARLIER_NEWS = 'Here is more news from the last few days.';
export const CLOSE = 'That is all for today. The source of every fact is in the app.';

const TURNS = ['Now to', 'Next, to', 'Turning to'];

export const SIGNPOSTS = {
  opening: 'The headlines.',
  topStory: 'First, our top story.',
  firstPlace: (place: string): string => `We begin in ${place}.`,
  /** The headlines follow the top story when its own cannot be among them. */
  stillToCome: 'Still to come.',
  /** `turn` counts the places so far, which varies the wording. */
  nextPlace: (place: string, turn: number): string => `${TURNS[turn % TURNS.length]} ${place}.`,
  samePlace: (place: string): string => `Also in ${place}.`,
  noPlace: 'In other world news.',
  noPlaceAgain: 'Elsewhere.',
};

/** The categories that wait for the end of a brief, each with its signpost. */
export const CLOSING_SECTIONS: Partial<Record<string, string>> = {
  sports: 'Now, sport.',
  entertainment: 'In arts and entertainment.',
  celebrity: 'In arts and entertainment.',
};
