import { I18n } from 'i18n-js';

import { about } from './en/about';
import { alerts } from './en/alerts';
import { categories, common } from './en/common';
import { mutes } from './en/mutes';
import { personal } from './en/personal';
import { player } from './en/player';
import { search } from './en/search';
import { settings } from './en/settings';
import { story } from './en/story';
import { thread } from './en/thread';
import { timeline } from './en/timeline';

import type { KeysOf, MessageAt, ValuesFor } from './messageTypes';

const en = {
  common,
  categories,
  timeline,
  story,
  thread,
  search,
  settings,
  mutes,
  about,
  player,
  personal,
  alerts,
};

const i18n = new I18n({ en });

type MessageKey = KeysOf<typeof en>;

/** The text for a key. An unknown key or a missing `%{value}` is a type error. */
export function t<Key extends MessageKey>(
  key: Key,
  ...[values]: ValuesFor<MessageAt<typeof en, Key>>
): string {
  return i18n.t(key, values);
}
