/** Apart from `world.ts`, so that the app's tests can use these helpers without loading the server. */
export const BERLIN = { lat: 52.52, lng: 13.405 };
