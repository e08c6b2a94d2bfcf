import { sampleStory } from '@evenbrief/dev/testing/sampleStory';

import { followPublisherRenames } from '@/services/publisherRenames';
import { queryClient } from '@/services/queryClient';
import { preferencesSchema } from '@/services/savedSchemas';
import { publishersQuery } from '@/services/serverStatus';
import { addMute, currentMuteFilter, removeMute, usePreferences } from '@/stores/preferences';

import { freshInstall } from '../support/testServices';

const OLD = { kind: 'publisher', value: 'Harbour Post' } as const;
const NEW = { kind: 'publisher', value: 'The Harbour' } as const;

const hearOfRename = () =>
  queryClient.setQueryData(publishersQuery.queryKey, {
    publishers: [{ name: NEW.value, country: 'GB', formerNames: [OLD.value] }],
    countries: [],
  });
const mutedValues = () => usePreferences.getState().mutes.map(({ value }) => value);
const isShown = (publisher: string) =>
  currentMuteFilter().apply(sampleStory({ publishers: [publisher] })) !== null;

let stop: () => void;
beforeEach(async () => {
  await freshInstall();
  stop = followPublisherRenames();
});
afterEach(() => stop());

test('a mute takes the new name, and still hides stories that were saved under the old one', () => {
  addMute(OLD);
  addMute({ kind: 'keyword', value: OLD.value });
  hearOfRename();
  expect(mutedValues()).toEqual([NEW.value, OLD.value]);
  expect([OLD.value, NEW.value, 'Meridian Wire'].map(isShown)).toEqual([false, false, true]);
  expect(preferencesSchema.parse(usePreferences.getState()).mutes[0].formerNames).toEqual([
    OLD.value,
  ]);
});

test('mutes on both names become one', () => {
  addMute(OLD);
  addMute(NEW);
  hearOfRename();
  expect(mutedValues()).toEqual([NEW.value]);
});

test('muting from a story saved under the old name mutes the publisher, and can be undone', () => {
  hearOfRename();
  addMute(OLD);
  expect(isShown(NEW.value)).toBe(false);
  removeMute(OLD);
  expect(mutedValues()).toEqual([]);
});
