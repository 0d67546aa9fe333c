import type { VenueList } from './list';

/** Model-written. */
export const ASIA: VenueList = {
  Bangladesh: [['Sher-e-Bangla National Cricket Stadium', 'Dhaka', 23.8069, 90.3636, 'cricket']],
  China: [
    ['Beijing National Stadium', 'Beijing', 39.9915, 116.3905, 'athletics', 'football'],
    ['National Aquatics Centre', 'Beijing', 39.9916, 116.3842, 'swimming'],
    ['Laoshan Velodrome', 'Beijing', 39.9125, 116.207, 'cycling'],
    ['Shanghai Stadium', 'Shanghai', 31.1835, 121.4372, 'football', 'athletics'],
    ['Qizhong Tennis Center', 'Shanghai', 31.042, 121.355, 'tennis'],
    ['Tianhe Sports Centre', 'Guangzhou', 23.1405, 113.3195, 'football', 'badminton'],
    ['Hangzhou Olympic Sports Centre', 'Hangzhou', 30.231, 120.224, 'athletics', 'tennis'],
  ],
  'Hong Kong': [
    ['Hong Kong Stadium', 'Hong Kong', 22.2728, 114.1886, 'rugby', 'football'],
    ['Victoria Park', 'Hong Kong', 22.282, 114.1885, 'tennis', 'basketball', 'running'],
  ],
  India: [
    ['Eden Gardens', 'Kolkata', 22.5646, 88.3433, 'cricket'],
    ['Salt Lake Stadium', 'Kolkata', 22.569, 88.409, 'football'],
    ['Wankhede Stadium', 'Mumbai', 18.9389, 72.8258, 'cricket'],
    ['Shivaji Park', 'Mumbai', 19.0269, 72.8381, 'cricket', 'football'],
    ['Narendra Modi Stadium', 'Ahmedabad', 23.0917, 72.5975, 'cricket'],
    ['M. Chinnaswamy Stadium', 'Bengaluru', 12.9788, 77.5996, 'cricket'],
    ['M. A. Chidambaram Stadium', 'Chennai', 13.0628, 80.2793, 'cricket'],
    ['Jawaharlal Nehru Stadium', 'New Delhi', 28.5828, 77.2344, 'athletics', 'football'],
    ['Kalinga Stadium', 'Bhubaneshwar', 20.29, 85.823, 'hockey', 'athletics'],
  ],
  Indonesia: [
    ['Gelora Bung Karno Stadium', 'Jakarta', -6.2186, 106.8026, 'football', 'running'],
    ['Istora Senayan', 'Jakarta', -6.2203, 106.8064, 'badminton'],
  ],
  Iran: [['Azadi Stadium', 'Tehran', 35.7244, 51.2755, 'football']],
  Israel: [['Yarkon Park', 'Tel Aviv', 32.1, 34.81, 'running', 'cycling', 'rowing']],
  Japan: [
    ['Japan National Stadium', 'Tokyo', 35.6778, 139.7145, 'athletics', 'football'],
    ['Tokyo Dome', 'Tokyo', 35.7056, 139.7519, 'baseball'],
    ['Nippon Budokan', 'Tokyo', 35.6933, 139.75, 'martial_arts'],
    ['Ariake Tennis Park', 'Tokyo', 35.635, 139.788, 'tennis'],
    ['Yoyogi Park', 'Tokyo', 35.6717, 139.6949, 'running', 'cycling'],
    ['Nissan Stadium', 'Yokohama', 35.51, 139.6063, 'football', 'rugby'],
    ['Koshien Stadium', 'Osaka', 34.7212, 135.3616, 'baseball'],
    ['Nagai Stadium', 'Osaka', 34.614, 135.5185, 'athletics', 'football'],
    ['Sapporo Dome', 'Sapporo', 43.0151, 141.4098, 'football', 'baseball'],
  ],
  Kazakhstan: [['Medeu', 'Almaty', 43.1575, 77.0586, 'skating']],
  Malaysia: [['Bukit Jalil National Stadium', 'Kuala Lumpur', 3.0547, 101.6913, 'football', 'athletics']],
  Pakistan: [
    ['Gaddafi Stadium', 'Lahore', 31.5134, 74.3334, 'cricket'],
    ['National Stadium Karachi', 'Karachi', 24.8961, 67.0814, 'cricket'],
  ],
  Philippines: [
    ['Rizal Memorial Sports Complex', 'Manila', 14.563, 120.9935, 'athletics', 'football', 'baseball'],
    ['Araneta Coliseum', 'Quezon City', 14.6207, 121.0533, 'basketball', 'volleyball', 'boxing'],
  ],
  Qatar: [
    ['Khalifa International Stadium', 'Doha', 25.2636, 51.4481, 'football', 'athletics'],
    ['Lusail Stadium', 'Doha', 25.4209, 51.4904, 'football'],
  ],
  'Saudi Arabia': [['King Fahd Sports City', 'Riyadh', 24.7886, 46.8392, 'football']],
  Singapore: [
    ['Singapore National Stadium', 'Singapore', 1.3044, 103.8743, 'football', 'rugby'],
    ['East Coast Park', 'Singapore', 1.3008, 103.9122, 'running', 'cycling', 'skating'],
  ],
  'South Korea': [
    ['Seoul World Cup Stadium', 'Seoul', 37.5683, 126.8972, 'football'],
    ['Jamsil Baseball Stadium', 'Seoul', 37.5122, 127.0719, 'baseball'],
    ['Sajik Baseball Stadium', 'Busan', 35.194, 129.0615, 'baseball'],
  ],
  'Sri Lanka': [
    ['R. Premadasa Stadium', 'Colombo', 6.9397, 79.872, 'cricket'],
    ['Galle International Stadium', 'Galle', 6.0314, 80.2161, 'cricket'],
  ],
  Taiwan: [['Taipei Arena', 'Taipei', 25.0514, 121.5498, 'badminton', 'basketball', 'skating']],
  Thailand: [
    ['Rajamangala Stadium', 'Bangkok', 13.7554, 100.6222, 'football'],
    ['Rajadamnern Stadium', 'Bangkok', 13.761, 100.5088, 'boxing', 'martial_arts'],
    ['Lumphini Park', 'Bangkok', 13.7314, 100.5414, 'running', 'fitness'],
  ],
  'United Arab Emirates': [
    ['Dubai International Cricket Stadium', 'Dubai', 25.0467, 55.2189, 'cricket'],
    ['Zayed Sports City', 'Abu Dhabi', 24.416, 54.4536, 'football', 'tennis'],
  ],
  Vietnam: [['Mỹ Đình National Stadium', 'Hanoi', 21.0205, 105.7639, 'football', 'athletics']],
};
