import { LIMITS } from '@evenbrief/core/contract/limits';
import { foldText } from '@evenbrief/core/filtering/phrases';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { citySchema, topicSchema } from '@/services/savedSchemas';

import { createSavedStore } from './savedStore';

import type { Place } from '@evenbrief/core/contract/places';

export type City = z.infer<typeof citySchema>;
type FollowedTopic = z.infer<typeof topicSchema>;
type FollowResult = 'added' | 'duplicate' | 'limit';

export interface Follows {
  cities: City[];
  topics: FollowedTopic[];
}

export const useFollows = createSavedStore<Follows>({
  name: 'follows',
  version: 1,
  schema: () => z.object({ cities: z.array(citySchema), topics: z.array(topicSchema) }),
  initial: () => ({ cities: [], topics: [] }),
  holdsChoices: true,
});

const newEntry = (): { id: string; addedAt: string } => ({
  id: randomUUID(),
  addedAt: new Date().toISOString(),
});

export const isSamePlace = (a: Place, b: Place): boolean =>
  a.name === b.name && a.region === b.region && a.country === b.country;

export const isSameTopic = (a: { label: string }, b: { label: string }): boolean =>
  foldText(a.label) === foldText(b.label);

export function addCity(place: Place): FollowResult {
  const { cities } = useFollows.getState();
  if (cities.some((city) => isSamePlace(city, place))) return 'duplicate';
  if (cities.length >= LIMITS.cities) return 'limit';
  useFollows.setState({ cities: [...cities, { ...place, ...newEntry() }] });
  return 'added';
}

/** Follows those of the labels that are new, or none if there is no room for them all. */
export function addTopics(labels: string[]): FollowResult {
  const before = useFollows.getState().topics;
  const topics = [...before];
  for (const label of labels) {
    if (!topics.some((topic) => isSameTopic(topic, { label })))
      topics.push({ label, ...newEntry() });
  }
  if (topics.length === before.length) return 'duplicate';
  if (topics.length > LIMITS.topics) return 'limit';
  useFollows.setState({ topics });
  return 'added';
}
