import { type ArchiveImport, type ImportOutcome, sumOf } from '@fieldday/core';
import type { ReactNode } from 'react';
import { Board, Figure, Figures } from '@/ui/panels';
import { useFormat } from '@/ui/use-format';
import type { Upload } from './queue';
import { OUTCOMES } from './result-row';

/** One that stopped will not get to its remaining files. */
const filesOf = ({ status, total, counts }: ArchiveImport): number =>
  status === 'running' ? total : sumOf(Object.values(counts), (count) => count);

/** All files together, since nobody reads a thousand rows. */
export function Tally({ uploads, archives }: { uploads: Upload[]; archives: ArchiveImport[] }): ReactNode {
  const { number } = useFormat();
  const outcomes = (Object.keys(OUTCOMES) as ImportOutcome[]).map((outcome) => ({
    label: OUTCOMES[outcome].label,
    count:
      uploads.filter(({ state }) => state === outcome).length +
      sumOf(archives, ({ counts }) => counts[outcome]),
  }));
  const left = uploads.length + sumOf(archives, filesOf) - sumOf(outcomes, ({ count }) => count);
  return (
    <Board>
      <Figures>
        {[...outcomes, { label: 'To go', count: left }]
          .filter(({ count }, index) => count > 0 || index === 0)
          .map(({ label, count }) => (
            <Figure key={label} onBoard label={label} reading={number(count)} />
          ))}
      </Figures>
    </Board>
  );
}
