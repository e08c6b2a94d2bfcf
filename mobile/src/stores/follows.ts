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

export function addCity(place: Place): FollowResult {
  const { cities } = useFollows.getState();
  if (cities.some((city) => isSamePlace(city, place))) return 'duplicate';
  if (cities.length >= LIMITS.cities) return 'limit';
  useFollows.setState({ cities: [...cities, { ...place, ...newEntry() }] });
  return 'added';
}

export function addTopic(label: string): FollowResult {
  const { topics } = useFollows.getState();
  if (topics.some((topic) => foldText(topic.label) === foldText(label))) return 'duplicate';
  if (topics.length >= LIMITS.topics) return 'limit';
  useFollows.setState({ topics: [...topics, { label, ...newEntry() }] });
  return 'added';
}
