/** The form of object that services with strict structured output accept: every field required. */
export const strictObject = (properties: Record<string, unknown>): Record<string, unknown> => ({
  type: 'object',
  properties,
  required: Object.keys(properties),
  additionalProperties: false,
});

/** Every list has an end, so that a model cannot spend its allowance on repeating itself. */
export const listOf = (items: unknown, maxItems: number): Record<string, unknown> => ({
  type: 'array',
  items,
  maxItems,
});
