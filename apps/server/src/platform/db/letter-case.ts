/** Names come from the code and never from people, so there are few of them. */
function remembered(convert: (name: string) => string): (name: string) => string {
  const known = new Map<string, string>();
  return (name) => known.get(name) ?? (known.set(name, convert(name)).get(name) as string);
}

export const snakeCase = remembered((name) => name.replace(/(?<=[^A-Z])[A-Z]/g, '_$&').toLowerCase());

export const camelCase = remembered((name) =>
  name.replace(/_+(.)/g, (_, letter: string) => letter.toUpperCase()),
);
