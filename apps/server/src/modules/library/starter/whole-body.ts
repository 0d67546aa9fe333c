import { exercisesOf } from './rows';

const LIFTS = exercisesOf(
  'strength',
  `
Barbell power clean | barbell | reps | whole_body glutes quadriceps back | Keep the bar close and extend your hips fast. Catch it on your shoulders in a part squat.
Barbell hang clean | barbell | reps | whole_body glutes hamstrings back | Start with the bar above your knees. Extend fast and bring your elbows through to catch it.
Barbell clean and jerk | barbell | reps | whole_body quadriceps glutes shoulders | Clean the bar to your shoulders and stand. Dip, drive and catch it overhead on straight arms.
Barbell snatch | barbell | reps | whole_body glutes quadriceps shoulders | With a wide grip, take the bar overhead in one movement and catch it in a squat. Learn it with an empty bar.
Barbell split jerk | barbell | reps | whole_body shoulders triceps quadriceps | Dip straight down, drive up and split your feet under the bar. Recover front foot first.
Barbell overhead squat | barbell | reps | whole_body quadriceps shoulders core | With a wide grip and straight arms, keep the bar over the middle of your feet as you squat.
Barbell thruster | barbell | reps | whole_body quadriceps shoulders | Rise from a front squat straight into an overhead press.
Dumbbell thruster | dumbbell | reps | whole_body quadriceps shoulders | Squat with the weights at your shoulders. Drive them overhead as you stand.
Dumbbell snatch | dumbbell | reps | whole_body glutes shoulders | Drive with your legs to take one weight from the floor to overhead. Keep it close.
Dumbbell farmer's carry | dumbbell | distance | forearms core back | Walk tall with a heavy weight in each hand. Take short, steady steps.
Kettlebell swing | kettlebell | reps | glutes hamstrings core | Hinge to pass the bell between your legs, then snap your hips forward. Let it float to chest height.
Kettlebell single-arm swing | kettlebell | reps | glutes hamstrings core forearms | Swing from the hips with one hand. Keep your shoulders square.
Kettlebell clean | kettlebell | reps | whole_body glutes hamstrings | Drive with your hips and keep the bell close. Let it roll softly on to your forearm.
Kettlebell snatch | kettlebell | reps | whole_body glutes shoulders | Swing the bell up close to your body. Punch your hand through at the top.
Kettlebell Turkish get-up | kettlebell | reps | whole_body shoulders core | Go from lying to standing one step at a time. Keep your arm vertical under the bell.
Sled push | other | distance | quadriceps glutes calves | Lean in with a straight back and drive the floor behind you.
Sled drag | other | distance | quadriceps glutes | Sit back with long arms and walk backwards in short steps.
`,
);

const PLYOMETRICS = exercisesOf(
  'fitness',
  `
Box jump | bodyweight | reps | quadriceps glutes calves | Swing your arms and land softly with both feet on the box. Step down.
Jump squat | bodyweight | reps | quadriceps glutes calves | Dip and jump as high as you can. Land quietly, knees over toes.
Broad jump | bodyweight | reps | glutes quadriceps hamstrings | Jump forward from two feet. Hold the landing before you go again.
Depth jump | bodyweight | reps | quadriceps glutes calves | Step off a low box and jump straight up as you land. Rest fully between sets.
Tuck jump | bodyweight | reps | quadriceps calves core | Jump and pull your knees up high. Land softly.
Jumping lunge | bodyweight | reps | quadriceps glutes | Jump from a lunge and swap legs in the air.
Skater jump | bodyweight | reps | glutes quadriceps hips | Leap sideways from one foot to the other. Steady each landing.
Pogo hop | bodyweight | reps | calves | Bounce from your ankles with nearly straight knees. Keep each contact short.
Single-leg hop | bodyweight | reps | calves quadriceps glutes | Hop forward and land on the same foot. Do not let the knee fall inwards.
Bounding | bodyweight | distance | glutes hamstrings calves | Run in long, springy leaps, driving the front knee up.
Plyometric push-up | bodyweight | reps | chest triceps shoulders | Push hard enough for your hands to leave the floor. Land with soft elbows.
Medicine ball slam | ball | reps | core back shoulders | Reach tall with a ball that does not bounce. Throw it hard at the floor.
Medicine ball chest pass | ball | reps | chest triceps | Throw the ball from your chest at a wall as fast as you can.
Medicine ball rotational throw | ball | reps | core hips | Stand side-on to a wall. Turn from the back hip and throw.
Wall ball | ball | reps | whole_body quadriceps shoulders | Squat, then throw the ball to a high target as you stand. Catch it into the next squat.
`,
);

export const WHOLE_BODY = [...LIFTS, ...PLYOMETRICS];
