export const story = {
  developing: 'Developing',
  updated: 'Updated %{time}',
  facts: {
    title: 'Tap a fact to see the passage behind it',
    footer: 'Written by AI from the sources below. Passages are quoted word for word.',
    hint: 'Shows the passage that supports this fact',
    isNew: 'New since you last looked',
    show: { one: 'Show passage', other: 'Show %{count} passages' },
    hide: { one: 'Hide passage', other: 'Hide passages' },
    muted: 'More facts come from a publisher that you muted.',
    readAt: 'Read at %{publisher}',
  },
  correction: {
    title: 'Correction',
    was: 'Was',
    now: 'Now',
    withdrawn: 'Withdrawn, with nothing in its place.',
    unquoted: 'Words that you have since muted.',
    gone: 'Changed, and no longer in this story.',
  },
  sources: {
    title: 'Sources',
    hint: 'Opens the original article',
    reprint: 'Reporting by %{newsroom}',
    mute: 'Mute',
    muteNamed: 'Mute publisher %{publisher}',
    newsrooms: { one: 'One newsroom reported this', other: '%{count} independent newsrooms' },
    quoted: 'Quoted',
    ownership: { state: 'State-owned', public: 'Public broadcaster' },
    showRest: { one: 'Show 1 more source', other: 'Show %{count} more sources' },
  },
  developments: {
    title: 'Part of a running story',
    latest: 'The latest on this',
    open: 'See the whole thread',
    followed: 'You follow this thread',
    older: 'Open the earlier story',
  },
  report: {
    title: 'Report a mistake',
    aboutFact: 'Report a mistake in this fact',
    story: 'In this story',
    fact: 'In this fact',
    question: 'What’s wrong?',
    reasons: {
      wrong: { label: 'It’s wrong', detail: 'The source says something else' },
      outdated: { label: 'It’s out of date', detail: 'Things have changed since' },
      opinion: { label: 'It’s opinion', detail: 'It judges, guesses or takes a side' },
      repeat: { label: 'It’s a repeat', detail: 'Another story or fact says the same' },
      mislabelled: { label: 'It’s mislabelled', detail: 'Wrong category, country or thread' },
    },
    footer:
      'The story is checked again against its sources. Nothing about you is kept with a report.',
    send: 'Send report',
    outcome: {
      sent: 'Thank you. Your report was sent.',
      waiting: 'Thank you. Your report is saved, and will be sent later.',
      refused: 'This story can no longer be reported.',
      full: 'Too many reports are waiting to be sent. Try again once you’re connected.',
    },
  },
  share: {
    action: 'Share',
    credit: 'Summarized by AI in Evenbrief',
    failed: 'Couldn’t share this story.',
  },
  absent: {
    muted: {
      title: 'This story is muted',
      message: 'One of your mutes hides it, here and in the timeline.',
    },
    withdrawn: {
      title: 'This story was withdrawn',
      message:
        'It was taken out of Evenbrief, or merged into another. Please don’t rely on what it said.',
    },
    missing: {
      title: 'Story not found',
      message: 'It may be too old to be kept, or the link may be wrong.',
    },
    offline: {
      title: 'You’re offline',
      message: 'This story isn’t saved on your phone. It will open as soon as you’re connected.',
    },
    failed: {
      title: 'The story didn’t load',
      message: 'The server isn’t answering. Check your connection, or try again in a moment.',
    },
  },
  sourceError: {
    offlineTitle: 'You’re offline',
    offline:
      'This article is on the publisher’s website, so it needs a connection. The story’s facts and passages are saved on your phone.',
    onlineTitle: 'The article didn’t open',
    online: 'You’re connected, so it’s worth another try.',
    open: 'Open the article',
    back: 'Return to the story',
    failedAgain: 'No browser could open the article.',
  },
} as const;
