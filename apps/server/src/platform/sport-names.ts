import { SPORT_NAMES, SPORTS, type Sport, searchKey, traitsOf } from '@fieldday/core';

/** What devices and Strava's languages call each sport. Strava's old GPX files give a number. */
const OTHER_NAMES: Partial<Record<Sport, string>> = {
  running:
    '9, run, virtual run, treadmill, treadmill running, street running, indoor running, track running, jogging, lauf, laufen, virtueller lauf, course à pied, course, course à pied virtuelle, carrera, carrera virtual, correr, corsa, corsa virtuale, corrida, corrida virtual, hardloopsessie, hardlopen, бег, забег, ランニング, ラン, 跑步, 달리기, lari, löpning, løb, løping, bieg, běh',
  trail_running:
    'trail, trail run, traillauf, carrera de montaña, carrera por montaña, corsa su sterrato, corrida em trilha, трейлраннинг, トレイルラン, 越野跑',
  cycling:
    '1, ride, biking, bike, virtual ride, e-bike ride, e biking, gravel ride, gravel cycling, road biking, road cycling, cyclocross, racebike, touring bicycle, bicycle, indoor cycling, handcycle, velomobile, radfahrt, radfahren, virtuelle radfahrt, e-bike-fahrt, e-bike-radfahrt, schotterfahrt, vélo, sortie à vélo, sortie vélo, vélo virtuel, sortie virtuelle, vélo électrique, bicicleta, bicicleta virtual, bicicleta eléctrica, ciclismo, vuelta ciclista, giro, pedalata, pedalata virtuale, pedalada, pedalada virtual, volta de bicicleta, fietsrit, virtuele fietsrit, fietsen, заезд, велосипед, ライド, 骑行, 騎行, 라이딩, bersepeda, cykeltur, jazda',
  mountain_biking:
    'mountain, downhill, e bike mountain, mountain bike ride, e-mountain bike ride, mtb, mountainbikefahrt, vtt, sortie en vtt, bicicleta de montaña, mountainbikerit',
  walking:
    '10, walk, indoor walking, spaziergang, gehen, marche, caminata, paseo, camminata, caminhada, wandeling, wandelen, ходьба, прогулка, ウォーキング, 健走, 步行, 걷기',
  hiking:
    '4, hike, mountaineering, snowshoe, snowshoeing, wanderung, wandern, randonnée, senderismo, excursión, escursione, escursionismo, trilha, хайкинг, поход, ハイキング, 徒步, 远足, 하이킹',
  swimming:
    '16, swim, lap swimming, open water swimming, schwimmen, schwimmeinheit, natation, natación, nuoto, nuotata, natação, zwemmen, заплыв, плавание, 水泳, スイム, 游泳, 수영',
  strength:
    'weight training, strength training, gewichtstraining, krafttraining, entraînement aux poids, musculation, entrenamiento con pesas, allenamento con i pesi, pesistica, treinamento com peso, musculação, krachttraining, силовая тренировка, ウェイトトレーニング',
  fitness:
    'workout, training, cardio, crossfit, hiit, high intensity interval training, elliptical, stair stepper, fitness equipment, floor climbing, jump rope, entraînement, entrenamiento, allenamento, treino, тренировка, ワークアウト',
  football: 'soccer, fußball, fútbol, calcio, futebol, voetbal, футбол, サッカー',
  climbing:
    'rock climb, rock climbing, indoor climbing, bouldering, klettern, felsklettern, escalade, escalada, arrampicata',
  rowing: 'row, virtual row, indoor rowing, rudern, aviron, remo, canottaggio, roeien, гребля',
  kayaking:
    'kayak, canoe, canoeing, paddling, stand up paddling, stand up paddleboarding, kajak, kajakfahren, kanu, canoa',
  sailing: 'sail, segeln, voile, vela, zeilen',
  surfing: 'surf, windsurf, windsurfing, kitesurf, kitesurfing, surfen',
  skiing:
    'alpine ski, alpine skiing, resort skiing snowboarding, backcountry ski, ski alpin, skitour, esquí alpino, sci alpino, esqui alpino',
  cross_country_skiing:
    'nordic ski, roller ski, skate skiing, ski nordisch, skilanglauf, ski nordique, ski de fond, esquí nórdico, sci di fondo, langlaufen',
  snowboarding: 'snowboard',
  skating:
    'ice skate, ice skating, inline skate, inline skating, eislaufen, inlineskaten, patinage, patinaje, schaatsen',
  skateboarding: 'skateboard',
  riding: 'horseback riding',
  martial_arts: 'mixed martial arts',
  triathlon: 'multisport',
};

const keyOf = (name: string): string => searchKey(name).replaceAll(' ', '');

const BY_NAME = new Map(
  SPORTS.filter((sport) => sport !== 'other').flatMap((sport) =>
    [sport, SPORT_NAMES[sport], ...(OTHER_NAMES[sport]?.split(',') ?? [])].map(
      (name) => [keyOf(name), sport] as const,
    ),
  ),
);

export const sportNamed = (name: string | undefined): Sport | undefined =>
  BY_NAME.get(keyOf(name?.slice(0, 100) ?? ''));

/** These name a sport in a field that is meant for one, and anything else in "10 km round Mountain View". */
const LOOSE_WORDS = /^(\d+|mountain|downhill|trail|course|row|giro|workout|training)$/;
const LONGEST_NAME = 3;
const MOST_WORDS = 20;

/** The one sport that a title or a compound type names. "Ride to tennis" is a ride, and "Run and bike" neither. */
export function sportMentioned(text: string | undefined): Sport | undefined {
  const words = searchKey(text?.slice(0, 200) ?? '').split(' ', MOST_WORDS);
  const found = new Set<Sport>();
  for (let at = 0; at < words.length; at++) {
    for (let length = LONGEST_NAME; length > 0; length--) {
      const name = words.slice(at, at + length).join('');
      const sport = LOOSE_WORDS.test(name) ? undefined : BY_NAME.get(name);
      if (!sport) continue;
      found.add(sport);
      at += length - 1;
      break;
    }
  }
  const overGround = [...found].filter((sport) => ['foot', 'wheels'].includes(traitsOf(sport).family));
  const [sport, other] = overGround.length > 0 ? overGround : found;
  return other ? undefined : sport;
}
