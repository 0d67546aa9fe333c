import { distanceM, type LatLng } from '@fieldday/core';

type Named = LatLng & { searchKey: string };

/** About a kilometre of latitude, which no search here exceeds. */
const bandOf = ({ lat }: LatLng): number => Math.floor(lat * 100);

/** Finds venues of one name that stand close together, without comparing every "Tennis court" in a country. */
export class Namesakes<Item extends Named> {
  readonly #bands = new Map<string, Item[]>();

  add(item: Item): void {
    const key = `${bandOf(item)} ${item.searchKey}`;
    const band = this.#bands.get(key);
    if (band) band.push(item);
    else this.#bands.set(key, [item]);
  }

  /** The nearest first. */
  within(metres: number, of: Named): Item[] {
    return [-1, 0, 1]
      .flatMap((step) => this.#bands.get(`${bandOf(of) + step} ${of.searchKey}`) ?? [])
      .filter((item) => distanceM(item, of) <= metres)
      .sort((a, b) => distanceM(a, of) - distanceM(b, of));
  }
}
