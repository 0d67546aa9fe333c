export { inTurn as exclusively } from './queue';
