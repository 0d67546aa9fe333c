import { exercisesOf } from './rows';

export const TRUNK = exercisesOf(
  'strength',
  `
Plank | bodyweight | time | core shoulders | On your forearms, hold a straight line from head to heels. Squeeze your glutes and keep breathing.
Side plank | bodyweight | time | core glutes shoulders | Put your elbow under your shoulder and lift your hips into line. Do both sides.
Copenhagen plank | bodyweight | time | hips core | Hold a side plank with your top leg on a bench. Support it at the knee to make it easier.
Plank shoulder tap | bodyweight | reps | core shoulders | From a high plank, tap the opposite shoulder. Keep your hips still.
Hollow hold | bodyweight | time | core | Press your lower back into the floor. Lift your shoulders and legs just clear of it.
L-sit | bodyweight | time | core hips triceps | Push down on parallel bars and hold your legs out level. Tuck your knees to make it easier.
Dead bug | bodyweight | reps | core | On your back, lower one arm and the opposite leg. Keep your lower back down.
Bird dog | bodyweight | reps | core lower_back glutes | On all fours, reach out one arm and the opposite leg. Keep your hips level.
Crunch | bodyweight | reps | core | Curl your shoulder blades off the floor. Do not pull on your neck.
Reverse crunch | bodyweight | reps | core | With bent knees, curl your hips off the floor and lower slowly.
Bicycle crunch | bodyweight | reps | core hips | Turn one shoulder towards the opposite knee as the other leg straightens.
Sit-up | bodyweight | reps | core hips | With bent knees, curl up to sitting. Roll down under control.
V-up | bodyweight | reps | core hips | Lift your legs and trunk together and reach for your feet.
Russian twist | bodyweight | reps | core | Sit leaning back with a long spine. Turn your chest from side to side.
Lying leg raise | bodyweight | reps | core hips | Lower straight legs only as far as your back stays on the floor.
Hanging knee raise | bodyweight | reps | core hips forearms | Hang still and curl your knees towards your chest.
Hanging leg raise | bodyweight | reps | core hips forearms | Lift straight legs to hip height or above. Lower without swinging.
Superman | bodyweight | reps | lower_back glutes | Lie face down and lift your arms and legs a little. Keep looking at the floor.
Back extension | bodyweight | reps | lower_back glutes hamstrings | Set the pad just below your hips. Rise until your body is straight, and no further.
Ab wheel rollout | other | reps | core shoulders back | From your knees, roll out with your ribs down. Stop before your back arches.
Cable crunch | cable | reps | core | Kneel with the rope beside your head. Curl your ribs towards your hips.
Cable woodchop | cable | reps | core shoulders | Pull diagonally across your body. Let your hips and back foot turn.
Cable Pallof press | cable | reps | core | Stand side-on and press the handle out from your chest. Do not let it turn you.
Band Pallof press | band | reps | core | Stand side-on to the anchor and press your hands forward. Keep your chest square.
Machine crunch | machine | reps | core | Curl your ribs down as you breathe out. Do not pull with your arms.
Dumbbell side bend | dumbbell | reps | core | Slide one weight down your thigh, then stand tall. Do not twist.
Kettlebell suitcase carry | kettlebell | distance | core forearms | Walk with a bell in one hand and your shoulders level.
Kettlebell windmill | kettlebell | reps | core shoulders hamstrings | Keep the bell overhead and your eyes on it. Push your hip out and reach down.
Swiss ball stir the pot | ball | reps | core shoulders | Hold a plank with your forearms on the ball and draw small circles.
`,
);
