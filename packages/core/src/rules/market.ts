export const CATEGORY_NAMES = {
  bikes: 'Bikes and parts',
  shoes: 'Shoes and boots',
  clothing: 'Clothing',
  rackets: 'Rackets, bats and clubs',
  balls: 'Balls and team kit',
  fitness: 'Gym and fitness',
  outdoor: 'Outdoor and climbing',
  water: 'Water sports',
  winter: 'Winter sports',
  protection: 'Helmets and protection',
  electronics: 'Watches and electronics',
  coaching: 'Coaching and training',
  other: 'Other',
} as const;

export type Category = keyof typeof CATEGORY_NAMES;

export const CONDITION_NAMES = { new: 'New', like_new: 'Like new', used: 'Used' } as const;

/** How long an accepted offer's price holds. */
export const OFFER_HOURS = 48;

/** The sandbox's cards, and what each does. */
export const TEST_CARDS = {
  '4242424242424242': 'Succeeds',
  '4000000000000002': 'Is declined',
  '4000000000009995': 'Lacks funds',
  '4000002500003155': 'Fails authentication',
  '4000000000000408': 'Times out, then succeeds',
} as const;

export type TestCard = keyof typeof TEST_CARDS;
