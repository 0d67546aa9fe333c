// A browser has no keychain. The page's content policy keeps other scripts away from this storage.
export { deviceStore as tokenStore } from '../device-store';
