// Everything past the entrance. A browser fetches it as a file of its own.
export { MemberServices } from './member-services';
export { Rail } from './rail';
export { SCREENS } from './screens';
