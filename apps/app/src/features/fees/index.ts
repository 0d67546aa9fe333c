export { FeesView } from './fees-view';
