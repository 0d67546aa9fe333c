export { Window as Overlay } from './window';
