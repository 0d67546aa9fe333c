/** Where Stripe onboards sellers who take cards in their own name. Stripe has the last word. */
// biome-ignore format: reads as a table
export const PAYOUT_COUNTRIES: Record<string, string> = {
  AU: 'Australia', AT: 'Austria', BE: 'Belgium', BR: 'Brazil', BG: 'Bulgaria', CA: 'Canada', HR: 'Croatia', CY: 'Cyprus',
  CZ: 'Czechia', DK: 'Denmark', EE: 'Estonia', FI: 'Finland', FR: 'France', DE: 'Germany', GI: 'Gibraltar', GR: 'Greece',
  HK: 'Hong Kong', HU: 'Hungary', IE: 'Ireland', IT: 'Italy', JP: 'Japan', LV: 'Latvia', LI: 'Liechtenstein', LT: 'Lithuania',
  LU: 'Luxembourg', MT: 'Malta', MX: 'Mexico', NL: 'Netherlands', NZ: 'New Zealand', NO: 'Norway', PL: 'Poland', PT: 'Portugal',
  RO: 'Romania', SG: 'Singapore', SK: 'Slovakia', SI: 'Slovenia', ES: 'Spain', SE: 'Sweden', CH: 'Switzerland', TH: 'Thailand',
  AE: 'United Arab Emirates', GB: 'United Kingdom', US: 'United States',
};
