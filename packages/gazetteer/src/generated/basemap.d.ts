/** The number by which Metro knows the asset. */
declare const archive: number;
export default archive;
