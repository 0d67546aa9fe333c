export { GearScreen, useGear } from './gear-screen';
