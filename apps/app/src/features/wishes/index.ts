export { DemandScreen } from './demand-screen';
export { EditWishScreen, NewWishScreen } from './wish-form';
export { WishesScreen } from './wishes-screen';
