import type { VenueList } from './list';

/** Model-written. */
export const OCEANIA: VenueList = {
  Australia: [
    ['Melbourne Cricket Ground', 'Melbourne', -37.82, 144.9834, 'cricket'],
    ['Rod Laver Arena', 'Melbourne', -37.8216, 144.9786, 'tennis'],
    ['Albert Park', 'Melbourne', -37.846, 144.97, 'running', 'sailing', 'golf'],
    ['Sydney Cricket Ground', 'Sydney', -33.8917, 151.2247, 'cricket'],
    ['Stadium Australia', 'Sydney', -33.8472, 151.0634, 'rugby', 'football'],
    ['Centennial Park', 'Sydney', -33.899, 151.233, 'running', 'cycling', 'riding'],
    ['Bondi Beach', 'Sydney', -33.8915, 151.2767, 'surfing', 'swimming'],
    ['The Gabba', 'Brisbane', -27.4858, 153.0381, 'cricket'],
    ['Lang Park', 'Brisbane', -27.4648, 153.0095, 'rugby', 'football'],
    ['Anna Meares Velodrome', 'Brisbane', -27.513, 153.147, 'cycling'],
    ['Adelaide Oval', 'Adelaide', -34.9156, 138.5961, 'cricket'],
    ['Perth Stadium', 'Perth', -31.9512, 115.889, 'cricket'],
    ['Australian Institute of Sport', 'Canberra', -35.247, 149.101, 'athletics', 'swimming'],
    ['Bellerive Oval', 'Hobart', -42.8772, 147.3736, 'cricket'],
  ],
  Fiji: [['Fiji National Stadium', 'Suva', -18.1497, 178.4492, 'rugby', 'athletics']],
  'New Zealand': [
    ['Eden Park', 'Auckland', -36.875, 174.7448, 'rugby', 'cricket'],
    ['Basin Reserve', 'Wellington', -41.3004, 174.7803, 'cricket'],
    ['Hagley Park', 'Christchurch', -43.531, 172.62, 'running', 'cricket', 'netball'],
    ['Forsyth Barr Stadium', 'Dunedin', -45.8692, 170.5244, 'rugby'],
  ],
  'Papua New Guinea': [['Sir John Guise Stadium', 'Port Moresby', -9.437, 147.183, 'athletics', 'rugby']],
  Samoa: [['Apia Park', 'Apia', -13.8365, -171.752, 'rugby', 'athletics']],
};
