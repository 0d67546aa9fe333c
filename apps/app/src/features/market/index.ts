export { CheckoutScreen } from './checkout-screen';
export { DealBar } from './deal-bar';
export { EditListingScreen, NewListingScreen } from './listing-form';
export { ListingRow } from './listing-grid';
export { ListingScreen } from './listing-screen';
export { ListingToShare } from './listing-to-share';
export { MarketScreen } from './market-screen';
export { SavedScreen } from './saved-screen';
export { ShopLink, ShopScreen } from './shop-screen';
