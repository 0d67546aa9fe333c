import { type Club, type FixtureChoices, SPORT_NAMES, type Sport } from '@fieldday/core';
import type { ReactNode } from 'react';
import { Checkbox, Field } from '@/ui/field';
import { optionsOf, Select } from '@/ui/select';

const WHOLE_CLUB = 'club';

interface Props {
  club: Club;
  value: FixtureChoices;
  onChange(value: FixtureChoices): void;
}

export function ChoiceFields({ club, value, onChange }: Props): ReactNode {
  return (
    <>
      <Field
        label="Team"
        hint="Its players are asked to reply. Fixtures that are here already keep their team."
      >
        <Select
          label="Team"
          icon="account-group"
          options={{ [WHOLE_CLUB]: 'Whole club', ...optionsOf(club.teams, ({ name }) => name) }}
          value={value.teamId ?? WHOLE_CLUB}
          onChange={(id) => onChange({ ...value, teamId: id === WHOLE_CLUB ? undefined : id })}
        />
      </Field>
      {club.sports.length > 1 && (
        <Field label="Sport">
          <Select<string>
            label="Sport"
            icon="trophy"
            options={Object.fromEntries(club.sports.map((sport) => [sport, SPORT_NAMES[sport]]))}
            value={value.sport ?? club.sports[0]}
            onChange={(sport) => onChange({ ...value, sport: sport as Sport })}
          />
        </Field>
      )}
      <Checkbox
        label="Publish new fixtures to the map"
        checked={value.visibility === 'public'}
        onChange={(publish) => onChange({ ...value, visibility: publish ? 'public' : 'club' })}
      />
    </>
  );
}
