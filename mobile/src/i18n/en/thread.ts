export const thread = {
  link: 'Thread: %{title}',
} as const;
