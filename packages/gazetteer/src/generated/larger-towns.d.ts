import type { PackedTowns } from '../packed';

declare const towns: PackedTowns;
export default towns;
