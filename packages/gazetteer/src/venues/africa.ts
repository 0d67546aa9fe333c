import type { VenueList } from './list';

/** Model-written. */
export const AFRICA: VenueList = {
  Algeria: [['Stade du 5 Juillet', 'Algiers', 36.7598, 2.9952, 'football', 'athletics']],
  Angola: [['Estádio 11 de Novembro', 'Luanda', -8.9686, 13.2836, 'football']],
  Cameroon: [['Stade Ahmadou Ahidjo', 'Yaoundé', 3.8856, 11.5406, 'football']],
  'Congo - Kinshasa': [['Stade des Martyrs', 'Kinshasa', -4.3306, 15.31, 'football']],
  'Côte d’Ivoire': [['Stade Félix Houphouët-Boigny', 'Abidjan', 5.3283, -4.0183, 'football']],
  Egypt: [
    ['Cairo International Stadium', 'Cairo', 30.0691, 31.3123, 'football', 'athletics'],
    ['Gezira Sporting Club', 'Cairo', 30.053, 31.223, 'squash', 'tennis', 'swimming'],
    ['Alexandria Stadium', 'Alexandria', 31.1972, 29.9133, 'football'],
  ],
  Ethiopia: [['Addis Ababa Stadium', 'Addis Ababa', 9.0133, 38.7564, 'football', 'athletics']],
  Ghana: [
    ['Accra Sports Stadium', 'Accra', 5.5514, -0.1919, 'football'],
    ['Baba Yara Stadium', 'Kumasi', 6.6825, -1.605, 'football'],
  ],
  Kenya: [
    ['Kasarani Stadium', 'Nairobi', -1.2281, 36.8906, 'athletics', 'football'],
    ['Nyayo National Stadium', 'Nairobi', -1.3042, 36.8244, 'athletics', 'football'],
    ['Kipchoge Keino Stadium', 'Eldoret', 0.525, 35.28, 'athletics'],
  ],
  Morocco: [
    ['Stade Mohammed V', 'Casablanca', 33.5829, -7.6468, 'football'],
    ['Stade Prince Moulay Abdellah', 'Rabat', 33.9599, -6.889, 'football'],
  ],
  Nigeria: [
    ['Lagos National Stadium', 'Lagos', 6.4971, 3.3649, 'football', 'athletics'],
    ['Moshood Abiola National Stadium', 'Abuja', 9.0379, 7.4534, 'football', 'athletics'],
  ],
  Rwanda: [['Amahoro Stadium', 'Kigali', -1.9548, 30.1143, 'football']],
  Senegal: [['Stade Léopold Sédar Senghor', 'Dakar', 14.7467, -17.4519, 'football']],
  'South Africa': [
    ['FNB Stadium', 'Johannesburg', -26.2348, 27.9826, 'football'],
    ['Ellis Park', 'Johannesburg', -26.1976, 28.0608, 'rugby'],
    ['Wanderers Stadium', 'Johannesburg', -26.1312, 28.0575, 'cricket'],
    ['Loftus Versfeld', 'Pretoria', -25.7533, 28.2228, 'rugby', 'football'],
    ['Cape Town Stadium', 'Cape Town', -33.9035, 18.4112, 'rugby', 'football'],
    ['Newlands Cricket Ground', 'Cape Town', -33.9737, 18.4689, 'cricket'],
    ['Moses Mabhida Stadium', 'Durban', -29.829, 31.0303, 'football'],
  ],
  Tanzania: [['Benjamin Mkapa Stadium', 'Dar es Salaam', -6.8536, 39.2738, 'football']],
  Tunisia: [['Stade Hammadi Agrebi', 'Radès', 36.7478, 10.2728, 'football', 'athletics']],
  Uganda: [['Mandela National Stadium', 'Kampala', 0.3478, 32.6592, 'football', 'athletics']],
  Zimbabwe: [['Harare Sports Club', 'Harare', -17.8141, 31.0506, 'cricket']],
};
