/** Minutes from midnight. */
export interface Stretch {
  from: number;
  to: number;
}

export type Laid<Item> = Item & { lane: number; lanes: number };

/** Puts whatever overlaps side by side. Each run of overlaps is split into as few lanes as it needs. */
export function inLanes<Item extends Stretch>(items: Item[]): Laid<Item>[] {
  const runs: { ends: number[]; members: (Item & { lane: number })[] }[] = [];
  for (const item of [...items].sort((a, b) => a.from - b.from || b.to - a.to)) {
    let run = runs.at(-1);
    if (!run?.ends.some((end) => end > item.from)) {
      run = { ends: [], members: [] };
      runs.push(run);
    }
    const free = run.ends.findIndex((end) => end <= item.from);
    const lane = free < 0 ? run.ends.length : free;
    run.ends[lane] = item.to;
    run.members.push({ ...item, lane });
  }
  return runs.flatMap(({ ends, members }) => members.map((member) => ({ ...member, lanes: ends.length })));
}
