export const thread = {
  link: 'Thread: %{title}',
  span: { one: '1 story, from %{date}', other: '%{count} developments since %{date}' },
  savedSpan: { one: '1 saved story', other: '%{count} saved developments' },
  present: 'Where it stands',
  latestSaved: 'The latest saved',
  earlier: 'How it got here',
  andMore: '%{name} and %{count} more',
  follow: 'Follow',
  following: 'Following',
  followNamed: 'Follow %{title}',
  unfollowNamed: 'Following %{title}. Stop following',
  followed: 'New facts in this thread will appear at the top of your news.',
  limit: 'You can follow up to %{limit} threads. Stop following one first.',
  partial: {
    offline: 'You’re offline, so this is what’s saved on your phone. There may be more.',
    failed: 'The whole thread didn’t load, so this is what’s saved on your phone.',
  },
  absent: {
    muted: { title: 'This thread is muted', message: 'Your mutes hide all of its stories.' },
    missing: {
      title: 'Thread not found',
      message: 'It may be too old to be kept, or have joined another thread.',
    },
    offline: {
      title: 'You’re offline',
      message: 'None of this thread is saved on your phone. It will open once you’re connected.',
    },
    failed: {
      title: 'The thread didn’t load',
      message: 'The server isn’t answering. Check your connection, or try again in a moment.',
    },
  },
  list: {
    title: 'Followed threads',
    footer: 'Their new facts appear at the top of your news. This list stays on your phone.',
    latest: 'Latest: %{time}',
    quiet: 'Nothing in the saved days',
    emptyTitle: 'No threads yet',
    empty:
      'A thread gathers the stories of one running subject. Open one from the foot of a card, and tap Follow.',
  },
} as const;
