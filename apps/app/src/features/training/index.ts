export { ActivityTab, type ActivityTabParams } from './activity-tab';
export { useTrainingUpkeep } from './upkeep';
