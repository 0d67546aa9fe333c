import {
  distanceM,
  hasSlot,
  type LatLng,
  type Level,
  levelsAgree,
  SLOTS,
  sumOf,
  wrapLng,
} from '@fieldday/core';
import KDBush from 'kdbush';

export interface Wisher extends LatLng {
  userId: string;
  level: Level;
  slots: number;
  radiusM: number;
  /** People whom they must not be put with. */
  avoids: string[];
}

export interface Group {
  members: Wisher[];
  slot: number;
  level: Level;
  center: LatLng;
}

/** These bound the work for one wish, however crowded its town. */
const NEIGHBOURS = 80;
const SLOTS_TRIED = 4;
/** Beyond their own reach, how far someone's partners are looked for. */
const FURTHER_KM = 15;
const DEGREE_M = 111_000;

function centerOf(members: Wisher[]): LatLng {
  const from = members[0]?.lng ?? 0;
  return {
    lat: sumOf(members, ({ lat }) => lat) / members.length,
    lng: wrapLng(from + sumOf(members, ({ lng }) => wrapLng(lng - from)) / members.length),
  };
}

/** The greatest share of anyone's reach that going there takes. The fairest place has the least, and above 1 it is too far for someone. */
export const strainOf = (members: Wisher[], place: LatLng): number =>
  Math.max(...members.map((member) => distanceM(member, place) / member.radiusM));

function gather(seed: Wisher, nearestFirst: Wisher[], slot: number, most: number): Group {
  const group = { members: [seed], slot, level: seed.level, center: centerOf([seed]) };
  for (const other of nearestFirst) {
    if (group.members.length === most) break;
    if (!hasSlot(other.slots, slot) || !levelsAgree(group.level, other.level)) continue;
    if (group.members.some(({ userId }) => userId === other.userId || other.avoids.includes(userId)))
      continue;
    const members = [...group.members, other];
    const center = centerOf(members);
    if (strainOf(members, center) <= 1)
      Object.assign(group, { members, center, level: group.level === 'any' ? other.level : group.level });
  }
  return group;
}

/** Those who could play with `seed`, nearest first. Distances are in degrees on a flat map, which is quick and near enough. */
function neighboursOf(seed: Wisher, wishes: Wisher[], index: KDBush, placed: Set<string>): Wisher[] {
  const { lat, lng, radiusM } = seed;
  const narrowing = Math.cos((lat * Math.PI) / 180);
  const furthest = (radiusM + FURTHER_KM * 1000) / DEGREE_M;
  let found: { other: Wisher; apart: number }[] = [];
  // In a crowd, a small circle holds enough.
  for (const reach of [furthest / 16, furthest / 4, furthest]) {
    const wide = Math.min(180, reach / narrowing);
    found = [];
    for (const middle of Math.abs(lng) + wide > 180 ? [lng, lng - 360 * Math.sign(lng)] : [lng])
      for (const at of index.range(middle - wide, lat - reach, middle + wide, lat + reach)) {
        const other = wishes[at] as Wisher;
        if ((other.slots & seed.slots) === 0 || other === seed || !levelsAgree(seed.level, other.level))
          continue;
        const apart = Math.sqrt((other.lat - lat) ** 2 + ((other.lng - middle) * narrowing) ** 2);
        if (apart <= Math.min(reach, (radiusM + other.radiusM) / DEGREE_M) && !placed.has(other.userId))
          found.push({ other, apart });
      }
    if (found.length >= NEIGHBOURS) break;
  }
  return found
    .sort((a, b) => a.apart - b.apart)
    .slice(0, NEIGHBOURS)
    .map(({ other }) => other);
}

/**
 * Makes groups of one sport's wishes, the first wish first. Each shares a time, a level and a place that all can reach,
 * and nobody is in two. It yields after every wish, with its group if it started one, so that a caller can pause.
 */
export function* formGroups(wishes: Wisher[], [least, most]: [number, number]): Generator<Group | undefined> {
  const index = new KDBush(wishes.length);
  for (const { lng, lat } of wishes) index.add(lng, lat);
  index.finish();
  const placed = new Set<string>();
  for (const seed of wishes) {
    if (placed.has(seed.userId)) continue;
    const near = neighboursOf(seed, wishes, index, placed);
    const popular = SLOTS.filter((slot) => near.length >= least - 1 && hasSlot(seed.slots, slot))
      .map((slot) => ({ slot, free: sumOf(near, ({ slots }) => Number(hasSlot(slots, slot))) }))
      .filter(({ free }) => free >= least - 1)
      // Of equally popular times, the later in the day.
      .sort((a, b) => b.free - a.free || (b.slot % 3) - (a.slot % 3))
      .slice(0, SLOTS_TRIED);
    let group: Group | undefined;
    for (const { slot } of popular) {
      const tried = gather(seed, near, slot, most);
      if (tried.members.length >= Math.max(least, (group?.members.length ?? 0) + 1)) group = tried;
      if (tried.members.length === most) break;
    }
    for (const { userId } of group?.members ?? []) placed.add(userId);
    yield group;
  }
}
