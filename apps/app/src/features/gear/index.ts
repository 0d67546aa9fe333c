export { GearScreen, useGear } from './gear-screen';
export { HistoryFigures } from './history';
