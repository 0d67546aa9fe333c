/** What a release answered about its fixture, by address. Every later one must answer at least that. */
export interface Recording {
  now: string;
  accounts: { email: string; password: string; token: string; replies: Record<string, unknown> }[];
}

const DETAILS_OF_EACH_LIST = 2;

/** Addresses that show what people stored, each with those to follow for its first items. */
const LISTS: Record<string, string[]> = {
  '/me': [],
  '/me/events': ['/events/:id', '/events/:id/participants'],
  '/me/blocks': [],
  '/me/training': [],
  '/me/calendar-feeds': [],
  '/wishes': [],
  '/feed': ['/posts/:id/comments', '/posts/:id/likes'],
  '/threads': ['/threads/:id/messages'],
  '/notifications': [],
  '/activities': ['/activities/:id'],
  '/weights': [],
  '/goals': [],
  '/gear': [],
  '/trainings': [],
  '/programmes': [],
  '/coaching/clients': [],
  '/coaching/diets': [],
  '/check-ins': [],
  '/me/clubs': ['/clubs/:id', '/clubs/:id/members', '/clubs/:id/posts'],
  '/me/favourites': [],
  '/me/saved-searches': [],
  '/me/sales': [],
  '/orders': ['/orders/:id'],
  '/billing/subscriptions': [],
};

/** Undefined for what this account may not see. Addresses in the reply lose their origin, which has a port. */
export async function replyTo(url: string, token: string, path: string): Promise<unknown> {
  const response = await fetch(url + path, { headers: { authorization: `Bearer ${token}` } });
  const text = await response.text();
  if (response.status === 402 || response.status === 403) return undefined;
  if (!response.ok) throw new Error(`${path}: ${text}`);
  return JSON.parse(text.replaceAll(url, ''));
}

export async function recordReplies(url: string, token: string): Promise<Record<string, unknown>> {
  const replies: Record<string, unknown> = {};
  for (const [path, details] of Object.entries(LISTS)) {
    const list = (await replyTo(url, token, path)) as { items?: { id: string }[] } | undefined;
    replies[path] = list;
    for (const { id } of list?.items?.slice(0, DETAILS_OF_EACH_LIST) ?? []) {
      for (const detail of details.map((pattern) => pattern.replace(':id', id)))
        replies[detail] = await replyTo(url, token, detail);
    }
  }
  return replies;
}
