import { exercisesOf } from './rows';

const CHEST = exercisesOf(
  'strength',
  `
Barbell bench press | barbell | reps | chest triceps shoulders | With your shoulder blades back and feet planted, lower the bar to your chest and press. Use safety bars or a spotter.
Barbell incline bench press | barbell | reps | chest shoulders triceps | Set the bench to about 30 degrees. Lower the bar to your upper chest.
Barbell decline bench press | barbell | reps | chest triceps | Hook your legs in and lower the bar to your lower chest. Use a spotter.
Barbell floor press | barbell | reps | chest triceps | Lie on the floor and lower until your upper arms touch it. Pause, then press.
Dumbbell bench press | dumbbell | reps | chest triceps shoulders | Lower the weights beside your chest, wrists above elbows. Press them up over your shoulders.
Dumbbell incline bench press | dumbbell | reps | chest shoulders triceps | On a low incline, lower the weights beside your upper chest and press.
Dumbbell floor press | dumbbell | reps | chest triceps | Lower until your upper arms rest lightly on the floor, then press.
Dumbbell chest fly | dumbbell | reps | chest shoulders | Lie back and open your arms with a slight bend in the elbows. Stop at a comfortable stretch.
Dumbbell pullover | dumbbell | reps | chest back triceps | Lie on a bench and lower one weight behind your head. Keep your ribs down.
Machine chest press | machine | reps | chest triceps shoulders | Set the handles at mid-chest height. Press with your back on the pad.
Machine incline chest press | machine | reps | chest shoulders triceps | Start with the handles by your upper chest. Press without shrugging.
Machine pec deck | machine | reps | chest | Bring your arms together at chest height. Open them slowly.
Smith machine bench press | machine | reps | chest triceps shoulders | Set the stops and place the bench so that the bar meets your mid-chest.
Cable crossover | cable | reps | chest shoulders | With soft elbows, sweep the handles down and together.
Cable low fly | cable | reps | chest shoulders | From low pulleys, sweep your hands up and together to chest height.
Band chest press | band | reps | chest triceps | Anchor the band behind you. Press forward at chest height.
Push-up | bodyweight | reps | chest triceps shoulders core | Keep a straight line from head to heels. Lower your chest close to the floor, elbows angled back.
Kneeling push-up | bodyweight | reps | chest triceps | Keep a straight line from head to knees as you lower and press.
Incline push-up | bodyweight | reps | chest triceps | Put your hands on a bench and lower your chest to its edge. Higher is easier.
Decline push-up | bodyweight | reps | chest shoulders triceps | Put your feet on a bench. Do not let your hips sag.
Chest dip | bodyweight | reps | chest triceps shoulders | Lean forward on parallel bars. Lower until your upper arms are about level.
`,
);

const BACK = exercisesOf(
  'strength',
  `
Barbell row | barbell | reps | back biceps lower_back | Hinge forward with a flat back. Pull the bar to your lower ribs without standing up.
Barbell Pendlay row | barbell | reps | back biceps lower_back | Keep your back nearly level with the floor. Start each pull from a dead stop.
Barbell shrug | barbell | reps | back neck forearms | Lift your shoulders straight up and pause. Do not roll them.
T-bar row | barbell | reps | back biceps lower_back | Straddle the bar and hinge forward. Pull the handle to your chest.
Dumbbell row | dumbbell | reps | back biceps | Support one hand on a bench. Pull the weight towards your hip without twisting.
Dumbbell chest-supported row | dumbbell | reps | back biceps shoulders | Lie face down on an incline bench. Row with your chest on the pad.
Dumbbell renegade row | dumbbell | reps | back core biceps | Hold a plank on the weights with your feet wide. Row one at a time, hips still.
Dumbbell shrug | dumbbell | reps | back neck forearms | With long arms, lift your shoulders towards your ears. Lower slowly.
Kettlebell row | kettlebell | reps | back biceps | Hinge in a split stance and pull the bell to your hip.
Machine seated row | machine | reps | back biceps | Keep your chest on the pad and draw your elbows back.
Machine lat pulldown | machine | reps | back biceps | Fix your thighs under the pad. Pull your elbows down to your sides.
Machine assisted pull-up | machine | reps | back biceps | Start from straight arms and pull your chin above your hands. More weight makes it easier.
Cable lat pulldown | cable | reps | back biceps | Lean back slightly and pull the bar to your upper chest. Return slowly to straight arms.
Cable close-grip lat pulldown | cable | reps | back biceps | Pull the narrow handle to your chest with your elbows close.
Cable seated row | cable | reps | back biceps | Sit tall and pull the handle to your stomach. Do not rock.
Cable single-arm row | cable | reps | back biceps core | Let your shoulder reach forward, then pull your elbow back to your side.
Cable straight-arm pulldown | cable | reps | back triceps | Hinge slightly and sweep the bar down to your thighs with long arms.
Band row | band | reps | back biceps | Anchor the band in front of you. Pull to your ribs and squeeze your shoulder blades.
Band lat pulldown | band | reps | back biceps | Kneel under a high anchor. Pull your elbows down to your ribs.
Band assisted pull-up | band | reps | back biceps | Put a foot in a band looped over the bar. Pull up without bouncing.
Pull-up | bodyweight | reps | back biceps forearms | Hang with your palms facing away. Pull until your chin clears the bar, then lower fully.
Chin-up | bodyweight | reps | back biceps | With your palms facing you, pull your chest towards the bar.
Negative pull-up | bodyweight | reps | back biceps | Step up to the top position. Take three to five seconds to lower.
Scapular pull-up | bodyweight | reps | back shoulders | Hang with straight arms. Draw your shoulder blades down to lift yourself slightly.
Inverted row | bodyweight | reps | back biceps core | Hang under a low bar with your body straight. Pull your chest to it.
`,
);

const SHOULDERS = exercisesOf(
  'strength',
  `
Barbell overhead press | barbell | reps | shoulders triceps core | Brace and press the bar from your shoulders to straight overhead. Do not lean back.
Barbell push press | barbell | reps | shoulders triceps quadriceps | Dip a little at the knees, then drive the bar overhead with your legs and arms.
Barbell upright row | barbell | reps | shoulders back | Grip at shoulder width and lead with your elbows. Stop when they reach shoulder height.
Landmine press | barbell | reps | shoulders chest triceps | Hold the end of the bar at your shoulder. Press up and forward.
Dumbbell shoulder press | dumbbell | reps | shoulders triceps | Press from shoulder height to overhead, wrists above elbows.
Dumbbell Arnold press | dumbbell | reps | shoulders triceps | Start with your palms facing you. Turn them forward as you press.
Dumbbell lateral raise | dumbbell | reps | shoulders | With soft elbows, lift the weights out to shoulder height. Do not swing.
Dumbbell front raise | dumbbell | reps | shoulders | Lift the weights in front of you to shoulder height. Keep your trunk still.
Dumbbell reverse fly | dumbbell | reps | shoulders back | Hinge forward and lift light weights out to the sides.
Kettlebell overhead press | kettlebell | reps | shoulders triceps core | Start with the bell resting on your forearm. Press with a straight wrist.
Machine shoulder press | machine | reps | shoulders triceps | Set the handles at shoulder height. Press with your back on the pad.
Machine lateral raise | machine | reps | shoulders | Push the pads out with your elbows, up to shoulder height.
Machine reverse fly | machine | reps | shoulders back | Face the pad and open your arms wide without shrugging.
Cable lateral raise | cable | reps | shoulders | Stand side-on to a low pulley. Lift the far arm out to shoulder height.
Cable face pull | cable | reps | shoulders back | Pull the rope towards your face with high elbows. Finish with your hands beside your ears.
Band pull-apart | band | reps | shoulders back | Hold the band at chest height with long arms. Pull it wide until it meets your chest.
Band external rotation | band | reps | shoulders | Keep your bent elbow at your side and turn your forearm outwards.
Band overhead press | band | reps | shoulders triceps | Stand on the band and press overhead, ribs down.
Pike push-up | bodyweight | reps | shoulders triceps | With your hips high, lower your head just ahead of your hands.
Wall handstand hold | bodyweight | time | shoulders triceps core | Walk your feet up a wall and push the floor away. Come down before your arms tire.
Isometric neck hold | bodyweight | time | neck | Press your head gently into your hand without moving it. Work the front, back and each side.
`,
);

const ARMS = exercisesOf(
  'strength',
  `
Barbell bicep curl | barbell | reps | biceps forearms | Curl with your elbows at your sides. Do not swing.
Barbell preacher curl | barbell | reps | biceps | Keep your upper arms on the pad. Lower slowly and never bounce at the bottom.
Barbell reverse curl | barbell | reps | forearms biceps | Curl with your palms down and your wrists straight.
Barbell close-grip bench press | barbell | reps | triceps chest shoulders | Grip at shoulder width. Keep your elbows close as you lower the bar.
Barbell skullcrusher | barbell | reps | triceps | Lie back and bend your elbows to lower the bar just behind your head. Keep your upper arms still.
EZ bar bicep curl | barbell | reps | biceps forearms | Hold the angled grips and curl with your elbows still.
Dumbbell bicep curl | dumbbell | reps | biceps forearms | Curl with your palms up. Lower until your arms are straight.
Dumbbell hammer curl | dumbbell | reps | biceps forearms | Curl with your palms facing each other.
Dumbbell incline curl | dumbbell | reps | biceps | Lie back on an incline with your arms hanging. Curl without bringing your elbows forward.
Dumbbell concentration curl | dumbbell | reps | biceps | Sit with your elbow against your inner thigh and curl slowly.
Dumbbell triceps extension | dumbbell | reps | triceps | Hold one weight overhead and lower it behind your head. Keep your elbows pointing up.
Dumbbell triceps kickback | dumbbell | reps | triceps | Hinge forward with your upper arm beside your ribs. Straighten your elbow.
Dumbbell wrist curl | dumbbell | reps | forearms | Rest your forearms on your thighs, palms up. Move only your wrists.
Machine bicep curl | machine | reps | biceps | Line your elbows up with the pivot. Curl, then lower slowly.
Machine triceps extension | machine | reps | triceps | Keep your upper arms on the pad and straighten your elbows.
Machine assisted dip | machine | reps | triceps chest shoulders | Lower until your upper arms are level, then press. More weight makes it easier.
Cable bicep curl | cable | reps | biceps forearms | Face a low pulley and curl with your elbows at your sides.
Cable triceps pushdown | cable | reps | triceps | Keep your elbows at your sides and push down until your arms are straight.
Cable overhead triceps extension | cable | reps | triceps | Face away with the rope behind your head. Straighten your arms, ribs down.
Band bicep curl | band | reps | biceps | Stand on the band and curl. Resist it on the way down.
Band triceps pushdown | band | reps | triceps | Anchor the band high. Straighten your arms with your elbows still.
Triceps dip | bodyweight | reps | triceps chest shoulders | Stay upright on parallel bars. Bend your elbows to a right angle, then press.
Bench dip | bodyweight | reps | triceps shoulders | Keep your back close to the bench. Lower only as far as your shoulders are comfortable.
Diamond push-up | bodyweight | reps | triceps chest | Put your hands together under your chest. Keep your elbows close.
Dead hang | bodyweight | time | forearms shoulders back | Hang from a bar with straight arms and breathe steadily.
`,
);

export const UPPER_BODY = [...CHEST, ...BACK, ...SHOULDERS, ...ARMS];
