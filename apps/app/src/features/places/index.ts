export { chosenPlace, PlaceInput } from './place-field';
export { type ChosenPlace, PlacePicker } from './place-picker';
export { PlacePreview, pinAt } from './place-preview';
export { PlaceSearchSheet } from './place-results';
export { placeLabel } from './place-search';
export { useHome } from './use-home';
export { useMapLook } from './use-map-look';
export { creditLine, VenueCredits } from './venue-credits';
