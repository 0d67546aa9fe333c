import type { RowsImported } from '@fieldday/core';
import type { ReactNode } from 'react';
import { counted } from './measures';
import { Notice } from './notice';
import { Text } from './text';

export const importSummary = ({ imported, known }: RowsImported, noun: string): string =>
  `${counted(imported, noun)} imported${known > 0 ? `, and ${known} skipped as already here` : ''}.`;

export function ImportReport({ report, noun }: { report: RowsImported; noun: string }): ReactNode {
  return (
    <>
      <Notice tone="good" text={importSummary(report, noun)} />
      {report.problems.map(({ line, message }) => (
        <Text key={`${line} ${message}`} variant="small" color="danger">
          Line {line}: {message}
        </Text>
      ))}
    </>
  );
}
