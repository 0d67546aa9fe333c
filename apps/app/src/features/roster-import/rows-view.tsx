import type { RosterChoices, RosterOutcome, RosterReport } from '@fieldday/core';
import { type ReactNode, useMemo, useState } from 'react';
import { ChooseOne, Segments } from '@/ui/choices';
import { Field } from '@/ui/field';
import { importSummary } from '@/ui/import-report';
import { Column } from '@/ui/layout';
import { List, ListRow, RowText } from '@/ui/list';
import { counted } from '@/ui/measures';
import { Notice, Tag, type Tone } from '@/ui/notice';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import type { Shown } from './use-roster-file';

/** In the order of the list: what needs attention comes first. */
const OUTCOMES: Record<RosterOutcome, { preview: string; import: string; tone?: Tone }> = {
  refused: { preview: 'Refused', import: 'Refused', tone: 'danger' },
  updated: { preview: 'To update', import: 'Updated', tone: 'info' },
  added: { preview: 'To add', import: 'Added', tone: 'good' },
  unchanged: { preview: 'Unchanged', import: 'Unchanged' },
};

const DATE_ORDERS = { dayFirst: '3 April', monthFirst: 'March 4' };

function consequences({ invitations, newTeams, columns }: RosterReport): string[] {
  const left = columns.filter(({ field, samples }) => field === 'skip' && samples.length > 0);
  return [
    'Nothing is saved yet.',
    invitations > 0 ? `Importing invites ${counted(invitations, 'address', 'addresses')}.` : '',
    newTeams.length > 0 ? `New teams: ${newTeams.join(', ')}.` : '',
    left.length > 0
      ? `Columns left out: ${left.map(({ heading }) => heading || 'one without a heading').join(', ')}.`
      : '',
  ];
}

function Summary({ shown: { step, report, choices }, onChoose }: Props): ReactNode {
  const { added, updated, unchanged, refused } = report.counts;
  if (step === 'import')
    return (
      <>
        <Notice
          tone="good"
          text={importSummary({ imported: added + updated, known: unchanged, problems: [] }, 'member')}
        />
        {refused > 0 && (
          <Text>Correct the refused rows in your file, and import it again. Nobody is added twice.</Text>
        )}
      </>
    );
  return (
    <>
      <Text>{consequences(report).filter(Boolean).join(' ')}</Text>
      {report.warnings.map((warning) => (
        <Notice key={warning} text={warning} />
      ))}
      {report.needsDateOrder && (
        <Field label="In this file, 03/04 means">
          <Segments<string>
            label="In this file, 03/04 means"
            options={DATE_ORDERS}
            value={choices.dateOrder ?? ''}
            onChange={(order) => onChoose({ dateOrder: order as keyof typeof DATE_ORDERS })}
          />
        </Field>
      )}
    </>
  );
}

interface Props {
  shown: Shown;
  onChoose(choices: RosterChoices): void;
}

export function RowsView({ shown, onChoose }: Props): ReactNode {
  const { step, report } = shown;
  const [chosen, setChosen] = useState('all');
  const outcomes = useMemo(
    () => (Object.keys(OUTCOMES) as RosterOutcome[]).filter((outcome) => report.counts[outcome] > 0),
    [report],
  );
  const filter = outcomes.find((outcome) => outcome === chosen);
  const items = useMemo(
    () =>
      (filter ? [filter] : outcomes)
        .flatMap((outcome) => report.rows.filter((row) => row.outcome === outcome))
        .map((row) => ({ ...row, id: String(row.line) })),
    [report, outcomes, filter],
  );
  const filters = Object.fromEntries([
    ['all', `All ${report.rows.length}`],
    ...outcomes.map((outcome) => [outcome, `${OUTCOMES[outcome][step]} ${report.counts[outcome]}`]),
  ]);
  return (
    <List
      wide
      source={{ items, error: undefined, reload: async () => step === 'preview' && onChoose({}) }}
      header={
        <Column gap="m" style={{ padding: SPACE.l }}>
          <Summary shown={shown} onChoose={onChoose} />
          <ChooseOne<string> label="Show" options={filters} value={filter ?? 'all'} onChange={setChosen} />
        </Column>
      }
      row={({ line, name, outcome, detail }) => (
        <ListRow>
          <RowText title={name || 'No name'} text={detail} />
          <Column gap="xs" style={{ alignItems: 'flex-end' }}>
            {OUTCOMES[outcome].tone && <Tag label={OUTCOMES[outcome][step]} tone={OUTCOMES[outcome].tone} />}
            <Text variant="small" color="quiet">
              Line {line}
            </Text>
          </Column>
        </ListRow>
      )}
      empty={<Column />}
    />
  );
}
