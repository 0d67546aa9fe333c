import { contract, type ImportOutcome } from '@fieldday/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useList } from '@/data/reads';
import { Segments } from '@/ui/choices';
import { Column } from '@/ui/layout';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { SPACE } from '@/ui/tokens';
import { ResultRow } from './result-row';

export function ImportResultsScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const [shown, setShown] = useState<'all' | Exclude<ImportOutcome, 'imported' | 'known'>>('all');
  const results = useList(
    contract.imports.results,
    { params, query: { outcome: shown === 'all' ? undefined : shown } },
    { staleTime: 0 },
  );
  return (
    <Screen title="Import results">
      <List
        reading
        source={results}
        header={
          <Column style={{ padding: SPACE.l }}>
            <Segments
              label="Show"
              options={{ all: 'All', duplicate: 'Set aside', refused: 'Refused' }}
              value={shown}
              onChange={setShown}
            />
          </Column>
        }
        row={(result) => <ResultRow {...result} />}
        empty={<Empty title="None" text="No file of this archive is in this group." />}
      />
    </Screen>
  );
}
