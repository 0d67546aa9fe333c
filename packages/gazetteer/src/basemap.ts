/** What `basemap.zip` holds, for the build that writes it and the style that draws it. */
export const BASEMAP = {
  /**
   * Vector tiles with the layers `sea`, `borders`, `lights` (`reach`, in Mercator metres) and `names`
   * (`name`, `people`, `isDistrict`, and the `zoom` from which it shows). The map enlarges the deepest.
   */
  tiles: '{z}-{x}-{y}.pbf',
  maxZoom: 5,
  /** One tile with the layer `grid` (`isMajor`). Drawn at every address, it makes a grid that adapts. */
  grid: 'grid.pbf',
} as const;
