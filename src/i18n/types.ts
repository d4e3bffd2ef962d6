type PluralMessage = { one: string; other: string };

type PlaceholderNames<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | PlaceholderNames<Rest>
  : never;

/** The union of the messages under `Node`, each with its dotted key and parameter names. */
export type MessageEntry<Node, Prefix extends string = ''> = {
  [Name in keyof Node & string]: Node[Name] extends string
    ? { key: `${Prefix}${Name}`; parameter: PlaceholderNames<Node[Name]> }
    : Node[Name] extends PluralMessage
      ? { key: `${Prefix}${Name}`; parameter: 'count' | PlaceholderNames<Node[Name]['other']> }
      : MessageEntry<Node[Name], `${Prefix}${Name}.`>;
}[keyof Node & string];

/** A catalogue with exactly the keys of the English `Source`. */
export type Translation<Source> = {
  [Name in keyof Source]: Source[Name] extends string ? string : Translation<Source[Name]>;
};
