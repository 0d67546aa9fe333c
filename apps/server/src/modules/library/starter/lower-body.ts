import { exercisesOf } from './rows';

export const LOWER_BODY = exercisesOf(
  'strength',
  `
Barbell squat | barbell | reps | quadriceps glutes core | With the bar on your upper back, brace and sit down between your hips. Keep your heels down and your knees in line with your toes.
Barbell front squat | barbell | reps | quadriceps glutes core | Rest the bar on the front of your shoulders. Keep your elbows high as you squat.
Barbell box squat | barbell | reps | glutes quadriceps hamstrings | Sit back to the box under control. Stay braced and stand without rocking.
Barbell pause squat | barbell | reps | quadriceps glutes core | Hold the bottom for two seconds without relaxing, then drive up.
Barbell lunge | barbell | reps | quadriceps glutes | Step forward and lower your back knee towards the floor. Push back through the whole front foot.
Barbell deadlift | barbell | reps | glutes hamstrings lower_back back | Start with the bar over the middle of your feet and your back flat. Push the floor away and keep the bar close.
Barbell sumo deadlift | barbell | reps | glutes quadriceps hamstrings hips | Stand wide and grip inside your knees. Push your knees out as you stand.
Barbell Romanian deadlift | barbell | reps | hamstrings glutes lower_back | With soft knees, push your hips back and slide the bar down your legs. Stop before your back rounds.
Barbell deficit deadlift | barbell | reps | glutes hamstrings quadriceps lower_back | Stand on a low plate. Bend your knees more to reach the bar with a flat back.
Barbell rack pull | barbell | reps | lower_back glutes back | Start with the bar on pins at knee height. Stand tall without leaning back.
Barbell good morning | barbell | reps | hamstrings lower_back glutes | With a light bar on your upper back, hinge at the hips. Keep your knees soft and your back flat.
Barbell hip thrust | barbell | reps | glutes hamstrings | Rest your shoulder blades on a bench, with the bar across your hips. Lift until your body is level, ribs down.
Barbell glute bridge | barbell | reps | glutes hamstrings | Lie on the floor with a padded bar across your hips. Lift through your heels.
Trap bar deadlift | barbell | reps | glutes quadriceps hamstrings back | Stand in the centre and grip the middle of the handles. Push the floor away with a flat back.
Goblet squat | dumbbell | reps | quadriceps glutes core | Hold one weight at your chest. Squat until your elbows are inside your knees.
Dumbbell squat | dumbbell | reps | quadriceps glutes | Hold the weights at your sides. Squat with your chest up and heels down.
Dumbbell sumo squat | dumbbell | reps | glutes quadriceps hips | Stand wide, toes out, with one weight hanging between your legs. Keep your knees over your toes.
Dumbbell lunge | dumbbell | reps | quadriceps glutes | With the weights at your sides, step forward and bend both knees. Push back to standing.
Dumbbell reverse lunge | dumbbell | reps | glutes quadriceps | Step back and lower your knee. Keep most of your weight on the front foot.
Dumbbell Bulgarian split squat | dumbbell | reps | quadriceps glutes | Rest your back foot on a bench. Lower slowly with your front heel down.
Dumbbell step-up | dumbbell | reps | quadriceps glutes | Put your whole foot on the box. Stand up without pushing off the lower leg.
Dumbbell deadlift | dumbbell | reps | glutes hamstrings quadriceps | Bend your hips and knees to lower the weights beside your shins. Stand with a flat back.
Dumbbell Romanian deadlift | dumbbell | reps | hamstrings glutes lower_back | Push your hips back with soft knees. Keep the weights close to your legs.
Dumbbell single-leg Romanian deadlift | dumbbell | reps | hamstrings glutes core | Hinge on one leg as the other reaches behind you. Keep your hips level.
Dumbbell calf raise | dumbbell | reps | calves | With the weights at your sides, rise high on your toes. Lower slowly.
Kettlebell deadlift | kettlebell | reps | glutes hamstrings | Start with the bell between your ankles. Hinge to grip it and stand tall.
Kettlebell front squat | kettlebell | reps | quadriceps glutes core | Hold two bells at your shoulders, elbows in. Stay upright as you squat.
Machine leg press | machine | reps | quadriceps glutes | Lower as far as your hips stay on the seat. Press without snapping your knees straight.
Machine single-leg press | machine | reps | quadriceps glutes | Press with one foot, in line with your hip. Keep your pelvis square.
Machine hack squat | machine | reps | quadriceps glutes | Keep your back against the pad. Lower under control with your heels down.
Machine leg extension | machine | reps | quadriceps | Line your knees up with the pivot. Straighten your legs, pause and lower slowly.
Machine lying leg curl | machine | reps | hamstrings calves | Keep your hips on the pad and curl your heels towards your bottom.
Machine seated leg curl | machine | reps | hamstrings | Set the thigh pad snugly. Pull your heels under the seat and return slowly.
Machine hip abductor | machine | reps | glutes hips | Press your knees apart, pause and return slowly.
Machine hip adductor | machine | reps | hips | Start from a comfortable stretch and squeeze your knees together.
Machine seated calf raise | machine | reps | calves | With the pad above your knees, lower your heels fully. Rise as high as you can.
Machine calf press | machine | reps | calves | Keep your legs long and the balls of your feet secure on the plate. Move only your ankles.
Smith machine squat | machine | reps | quadriceps glutes | Set the stops and stand with your feet slightly ahead of the bar. Squat with your heels down.
Cable pull-through | cable | reps | glutes hamstrings | Face away from a low pulley, rope between your legs. Hinge back, then drive your hips forward.
Cable glute kickback | cable | reps | glutes hamstrings | With a cuff on your ankle, push your leg behind you. Do not arch your back.
Cable hip abduction | cable | reps | glutes hips | Lift the cuffed leg out to the side. Stay upright, toes forward.
Band lateral walk | band | reps | glutes hips | Step sideways in a quarter squat. Keep the band taut.
Band clamshell | band | reps | glutes hips | Lie on your side, knees bent and feet together. Lift the top knee without rolling back.
Band good morning | band | reps | hamstrings glutes lower_back | Stand on the band and loop it over your upper back. Hinge with a flat back.
Swiss ball leg curl | ball | reps | hamstrings glutes | Lie with your heels on the ball and lift your hips. Keep them up as you roll it in.
Bodyweight squat | bodyweight | reps | quadriceps glutes | Stand shoulder-width apart and sit down between your hips. Keep your heels down.
Split squat | bodyweight | reps | quadriceps glutes | From a long stance, lower your back knee straight down and rise again.
Walking lunge | bodyweight | reps | quadriceps glutes hamstrings | Take a long step and lower your back knee close to the floor. Rise into the next step.
Reverse lunge | bodyweight | reps | glutes quadriceps | Step back and bend both knees. Return by pushing through the front foot.
Lateral lunge | bodyweight | reps | quadriceps glutes hips | Step wide and sit back over that foot. Keep the other leg straight.
Cossack squat | bodyweight | reps | hips quadriceps glutes | From a wide stance, squat to one side. Let the toes of the straight leg point up.
Pistol squat | bodyweight | reps | quadriceps glutes core | Squat on one leg with the other out in front. Hold a support until you can control it.
Step-up | bodyweight | reps | quadriceps glutes | Stand up through the foot on the box, then step down slowly.
Wall sit | bodyweight | time | quadriceps glutes | Slide down a wall until your thighs are level. Keep your knees above your ankles.
Glute bridge | bodyweight | reps | glutes hamstrings | Lie with your knees bent. Lift your hips into line with your knees and shoulders.
Single-leg glute bridge | bodyweight | reps | glutes hamstrings core | Lift your hips through one heel. Keep your pelvis level.
Nordic hamstring curl | bodyweight | reps | hamstrings | Kneel with your ankles held and your hips straight. Fall forward slowly and catch yourself with your hands.
Standing calf raise | bodyweight | reps | calves | With straight knees, rise high on the balls of your feet. Pause, then lower slowly.
Single-leg calf raise | bodyweight | reps | calves | Stand on one foot on a step, holding a support. Lower your heel slowly and rise fully.
Tibialis raise | bodyweight | reps | calves | Lean back on a wall with your heels out in front. Lift your toes towards your shins.
`,
);
