import { ROSTER_FIELDS, type RosterChoices, type RosterReport } from '@fieldday/core';
import type { ReactNode } from 'react';
import { Field } from '@/ui/field';
import { Column } from '@/ui/layout';
import { ListRow, RowText } from '@/ui/list';
import { Body } from '@/ui/screen';
import { Select } from '@/ui/select';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';

interface Props {
  report: RosterReport;
  choices: RosterChoices;
  onChoose(choices: RosterChoices): void;
}

export function ColumnsView({ report: { columns, sheets, sheet }, choices, onChoose }: Props): ReactNode {
  const fields = choices.columns ?? columns.map(({ field }) => field);
  return (
    <Body flush>
      <Column gap="l" style={{ padding: SPACE.l }}>
        {sheets.length > 1 && (
          <Field label="Sheet">
            <Select
              label="Sheet"
              icon="file-table-outline"
              options={Object.fromEntries(sheets.map((name) => [name, name]))}
              value={sheet}
              onChange={(name) => onChoose({ sheet: name, columns: undefined })}
            />
          </Field>
        )}
        <Text variant="small" color="quiet">
          Check what each column holds. An empty cell, or a column that isn't imported, keeps what the roster
          has.
        </Text>
      </Column>
      {columns.map(({ heading, samples }, column) => {
        const title = heading || `Column ${column + 1}`;
        return (
          <ListRow key={String(column)}>
            <RowText title={title} text={samples[0] ?? 'Empty'} />
            <Column fill>
              <Select
                label={`Column “${title}”`}
                icon={fields[column] === 'skip' ? 'minus' : 'check'}
                options={ROSTER_FIELDS}
                value={fields[column]}
                onChange={(field) =>
                  onChoose({ columns: fields.map((old, at) => (at === column ? field : old)) })
                }
              />
            </Column>
          </ListRow>
        );
      })}
    </Body>
  );
}
