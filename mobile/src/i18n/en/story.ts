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
    changed: 'Correction: a fact that you read has changed. It used to say: “%{previous}”',
    withdrawn: 'Correction: a fact that you read has been withdrawn: “%{previous}”',
    unquoted: 'Correction: a fact that you read has been changed or withdrawn.',
  },
  sources: {
    title: 'Sources',
    hint: 'Opens the original article',
    reprint: 'Reporting by %{newsroom}',
    mute: 'Mute publisher',
    muteNamed: 'Mute publisher %{publisher}',
    newsrooms: { one: 'One newsroom reported this', other: '%{count} independent newsrooms' },
    andMore: '%{names}, and %{count} more not quoted here',
  },
  developments: {
    earlier: 'Earlier developments',
    later: 'Later developments',
    older: 'Open the earlier story',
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
      message: 'It has been taken out of Evenbrief. Please don’t rely on what it said.',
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
