export { ActivityForm } from './activity-form';
export { ActivityList, useLatestActivity } from './activity-list';
export { ActivityActions, ActivityDetailScreen, ActivityView } from './activity-screen';
export { DuplicatesNotice, DuplicatesScreen } from './duplicates';
export { EditActivityScreen, NewActivityScreen } from './form-screens';
export { effortName, headlineFigures, tempoName } from './labels';
export { LatestReceipt } from './receipt';
export { queueActivity, queueWorkout } from './save';
export { ActivityToShare, PostActivityScreen, SharedActivityCard, type Sharing } from './sharing';
