import { exercisesOf } from './rows';

const STRETCHES = exercisesOf(
  'fitness',
  `
Kneeling hip flexor stretch | bodyweight | time | hips quadriceps | Kneel on one knee and tuck your pelvis under. Ease forward without arching.
Couch stretch | bodyweight | time | quadriceps hips | Kneel with your back shin up a wall. Squeeze that glute and rise slowly.
Standing quad stretch | bodyweight | time | quadriceps | Hold your heel towards your bottom with your knees together.
Lying hamstring stretch | bodyweight | time | hamstrings | Hold behind one thigh and straighten the knee to a gentle stretch.
Figure-four stretch | bodyweight | time | glutes hips | Lie back with one ankle across the other knee. Draw that thigh towards you.
Butterfly stretch | bodyweight | time | hips | Sit tall with your soles together. Let your knees sink.
Wall calf stretch | bodyweight | time | calves | Lean on a wall with your back leg straight and its heel down.
Doorway chest stretch | bodyweight | time | chest shoulders | Rest your forearms on a door frame and step gently through.
Cross-body shoulder stretch | bodyweight | time | shoulders | Draw one arm across your chest. Keep that shoulder down.
Overhead triceps stretch | bodyweight | time | triceps shoulders | Reach one hand down your back and ease the elbow in.
Neck side stretch | bodyweight | time | neck | Tip one ear towards your shoulder. Do not pull.
Deep squat hold | bodyweight | time | hips glutes calves | Sit low with your heels down. Hold a support if you need to.
90/90 hip switch | bodyweight | reps | hips glutes | Sit with both knees at right angles and rotate them from side to side.
Leg swing | bodyweight | reps | hips hamstrings | Hold a support and swing one leg loosely. Build the range gradually.
Ankle rock | bodyweight | reps | calves | Half kneeling, move your knee over your toes with the heel down.
Wrist rock | bodyweight | reps | forearms | On all fours with flat palms, rock gently forwards and back.
Open book rotation | bodyweight | reps | back chest | Lie on your side with bent knees. Sweep the top arm over and follow it with your eyes.
Wall slide | bodyweight | reps | shoulders back | With your back to a wall, slide your arms up it. Keep your ribs down.
Lunge with rotation | bodyweight | reps | hips back hamstrings | From a long lunge with your hands down, turn and reach one arm to the ceiling.
Inchworm | bodyweight | reps | hamstrings core shoulders | Fold forward, walk your hands out to a plank and walk them back.
Band shoulder pass-through | band | reps | shoulders chest | With a wide grip and straight arms, take the band over your head and behind you.
Foam roller quad release | other | time | quadriceps | Lie face down and roll slowly from your hips to just above your knees.
Foam roller calf release | other | time | calves | Roll slowly from your ankle to just below your knee.
Foam roller thoracic extension | other | reps | back | With the roller under your upper back, support your head and lean over it.
`,
);

const POSES = exercisesOf(
  'yoga',
  `
Cat-cow | bodyweight | reps | back lower_back core | On all fours, slowly round and arch your back with your breath.
Child's pose | bodyweight | time | lower_back back hips | Sit back on your heels and reach forward along the floor.
Downward dog | bodyweight | time | hamstrings calves shoulders | Lift your hips up and back. Bend your knees enough to keep your back long.
Cobra pose | bodyweight | time | lower_back core | Lie face down and lift your chest gently, with your hips on the floor.
Pigeon pose | bodyweight | time | glutes hips | Fold one leg in front and lengthen the other behind. Ease off if your knee hurts.
`,
);

export const MOBILITY = [...STRETCHES, ...POSES];
