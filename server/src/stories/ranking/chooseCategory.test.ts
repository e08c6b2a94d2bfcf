import assert from 'node:assert/strict';
import { test } from 'node:test';

import { standInEmbedder } from '@evenbrief/dev/localModels/standInEmbedder';
import { sampleArticle } from '@evenbrief/dev/testing/sampleArticle';

import { filedCategory, sectionOf } from './category.ts';
import { chooseCategory } from './chooseCategory.ts';

function choose(category: string, title: string, url?: string, embedder = standInEmbedder) {
  const report = sampleArticle(8, title, '', url ? { url } : {});
  return chooseCategory({ headline: title, facts: [], category }, [report], embedder);
}

test('the reports outvote a model’s wrong category, also while the embedder cannot run', async () => {
  const title = 'Jury convicts man of murder';
  const broken = {
    name: 'broken',
    weight: 0.8,
    embed: () => Promise.reject(new Error('no download')),
  };
  assert.equal(await choose('science', title), 'crime');
  assert.equal(await choose('science', title, undefined, broken), 'crime');
  assert.equal(await choose('science', 'Okafor returns', undefined, broken), 'science');
});

test('a publisher’s desk decides where the words say little', async () => {
  const address = 'https://post.example/music/okafor-returns';
  assert.equal(await choose('politics', 'Okafor returns', address), 'entertainment');
});

test('a tag names the desk where the feed does not, and sport goes before other tags', () => {
  assert.equal(sectionOf('world', ['Spain', 'Business', 'Sport/Football']), 'sport');
  assert.equal(sectionOf(undefined, ['Leeds', 'Crime']), 'crime');
  assert.equal(sectionOf('science', ['Business', 'Sport']), 'science');
  assert.equal(sectionOf('world', ['Business', 'Health']), 'world');
  assert.equal(sectionOf(undefined, ['Leeds']), null);
});

test('a sports desk’s report of many deaths is not hidden by a sports mute', async () => {
  const title = 'Stampede at football match kills 30';
  const url = 'https://post.example/football/stampede';
  assert.equal(filedCategory([sampleArticle(8, title, '', { url })]), undefined);
  assert.equal(await choose('sports', title, url), 'disaster');
});
