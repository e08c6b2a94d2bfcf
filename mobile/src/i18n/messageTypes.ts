interface Plural {
  one: string;
  other: string;
}

/** Every dotted path that ends at a message. */
export type KeysOf<Tree> = {
  [Name in keyof Tree & string]: Tree[Name] extends string | Plural
    ? Name
    : `${Name}.${KeysOf<Tree[Name]>}`;
}[keyof Tree & string];

export type MessageAt<Tree, Key> = Key extends `${infer Head}.${infer Rest}`
  ? MessageAt<Tree[Head & keyof Tree], Rest>
  : Tree[Key & keyof Tree];

type Placeholders<Message> = Message extends Plural
  ? 'count' | Placeholders<Message['one' | 'other']>
  : Message extends `${string}%{${infer Name}}${infer Rest}`
    ? Name | Placeholders<Rest>
    : never;

export type ValuesFor<Message> = [Placeholders<Message>] extends [never]
  ? [values?: undefined]
  : [values: { [Name in Placeholders<Message>]: Name extends 'count' ? number : string | number }];
