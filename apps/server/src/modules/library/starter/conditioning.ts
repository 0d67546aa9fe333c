import { exercisesOf } from './rows';

const RUNS = exercisesOf(
  'running',
  `
Easy run | bodyweight | time | quadriceps calves hamstrings glutes | Run at a pace at which you can talk in full sentences.
Recovery run | bodyweight | time | quadriceps calves hamstrings | Keep it short, flat and slower than your easy pace.
Long run | bodyweight | distance | quadriceps calves hamstrings glutes | Start slowly and keep the effort easy. Take drink and food when it lasts over 90 minutes.
Tempo run | bodyweight | time | quadriceps calves hamstrings glutes | After warming up, hold a comfortably hard pace that you could race for about an hour.
Progression run | bodyweight | distance | quadriceps calves hamstrings glutes | Start easy and speed up in stages. Finish strong but in control.
Fartlek run | bodyweight | time | quadriceps calves hamstrings glutes | Mix faster bursts into an easy run, by feel.
Run intervals | bodyweight | distance | quadriceps hamstrings calves glutes | Warm up, then run each repeat at the same hard pace. Jog or walk in between.
Hill repeats | bodyweight | time | glutes quadriceps calves | Run up hard with short steps. Walk or jog back down.
Strides | bodyweight | distance | hamstrings calves glutes | Build smoothly to a fast, relaxed pace, then ease down.
Sprint | bodyweight | distance | hamstrings glutes quadriceps calves | Warm up thoroughly and run close to top speed. Recover fully each time.
Shuttle run | bodyweight | distance | quadriceps glutes calves | Run between two lines. Get low to turn, and alternate the turning foot.
Treadmill run | machine | time | quadriceps calves hamstrings glutes | Stay in the middle of the belt and look ahead. Let go of the rails.
A-skip | bodyweight | distance | hips calves | Skip with a high knee and land on the ball of your foot, under your hips.
`,
);

const WALKS = exercisesOf(
  'walking',
  `
Brisk walk | bodyweight | time | quadriceps calves glutes | Walk fast enough to breathe harder while you can still talk.
Treadmill incline walk | machine | time | glutes calves hamstrings | Choose a slope that you can walk without holding on.
`,
);

const RIDES = exercisesOf(
  'cycling',
  `
Easy ride | other | time | quadriceps glutes | Spin a light gear at an effort at which you can chat.
Long ride | other | distance | quadriceps glutes hamstrings | Keep the effort steady on climbs. Eat and drink from the first hour.
Tempo ride | other | time | quadriceps glutes hamstrings | Hold a firm, even effort at which you can speak only in short sentences.
Bike intervals | other | time | quadriceps glutes hamstrings | Ride each effort hard and evenly. Spin lightly in between.
Exercise bike | machine | time | quadriceps glutes | Set the saddle so that your knee is slightly bent at the bottom. Pedal smoothly.
`,
);

const ROWS = exercisesOf(
  'rowing',
  `
Steady row | machine | time | whole_body back quadriceps | Drive with your legs, lean back, then pull. Hold 18 to 22 strokes a minute.
Row intervals | machine | distance | whole_body back quadriceps | Hold the same split on each repeat. Paddle lightly in between.
`,
);

const SWIMS = exercisesOf(
  'swimming',
  `
Easy swim | bodyweight | distance | whole_body back shoulders | Swim long, relaxed strokes and breathe out under water.
Swim intervals | bodyweight | distance | whole_body back shoulders | Swim each repeat at an even, strong pace. Rest at the wall.
Front crawl | bodyweight | distance | back shoulders core | Look down and roll from side to side. Turn your head to breathe rather than lifting it.
Backstroke | bodyweight | distance | back shoulders core | Keep your head still and your hips high. Enter with your little finger first.
Breaststroke | bodyweight | distance | quadriceps hips chest | Pull, breathe, kick, then glide.
Swim kick set | other | distance | hips quadriceps glutes | Hold a float and kick from the hips with loose ankles.
Swim pull set | other | distance | back shoulders triceps | Hold a pull buoy between your thighs. Keep your elbow high as you catch the water.
`,
);

const CIRCUITS = exercisesOf(
  'fitness',
  `
Air bike intervals | machine | time | whole_body quadriceps | Push and pull the handles as you pedal hard. Keep moving gently in between.
Ski erg | machine | distance | back core triceps | Reach tall, then hinge and drive the handles past your thighs.
Cross-trainer | machine | time | whole_body quadriceps glutes | Stand tall and work your arms and legs evenly.
Stair climber | machine | time | glutes quadriceps calves | Step with your whole foot. Do not lean on the rails.
Skipping | other | time | calves shoulders | Turn the rope from your wrists and jump just high enough to clear it.
Battle ropes | other | time | shoulders core forearms | From a quarter squat, make fast, even waves.
Burpee | bodyweight | reps | whole_body chest quadriceps | Drop your chest to the floor, bring your feet in and jump.
Mountain climber | bodyweight | time | core hips shoulders | From a high plank, drive your knees forward in turn. Keep your hips low.
Jumping jack | bodyweight | time | whole_body calves shoulders | Jump your feet wide as your arms go overhead. Land lightly.
High knees | bodyweight | time | hips quadriceps calves | Run on the spot, lifting your knees to hip height.
Bear crawl | bodyweight | distance | whole_body core shoulders | Crawl with your knees just off the floor, moving opposite hand and foot.
`,
);

export const CONDITIONING = [...RUNS, ...WALKS, ...RIDES, ...ROWS, ...SWIMS, ...CIRCUITS];
