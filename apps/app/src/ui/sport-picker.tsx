import { SPORT_NAMES, SPORTS, type Sport, searchKey } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { Chip, toggled } from './choices';
import { Input } from './field';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { SportTile } from './sports';
import { Text } from './text';

interface Props {
  value: Sport[];
  onChange(sports: Sport[]): void;
  /** Shown first, such as the person's own. */
  preferred?: Sport[];
  /** How many show before "More". */
  shortlist?: number;
}

const OTHER_NAMES: Partial<Record<Sport, string>> = {
  football: 'soccer',
  table_tennis: 'ping pong',
  strength: 'gym weights',
  running: 'jogging',
  cycling: 'bike',
  ultimate: 'frisbee',
  climbing: 'bouldering',
};

export function SportPicker({ value, onChange, preferred = [], shortlist = 12 }: Props): ReactNode {
  // Fixed when it opens, so that chips do not move under the finger.
  const [ordered] = useState(() => [...new Set([...value, ...preferred, ...SPORTS])]);
  const [search, setSearch] = useState<string>();
  const shown = ordered.filter((sport, index) =>
    search === undefined
      ? index < shortlist || value.includes(sport)
      : searchKey(`${SPORT_NAMES[sport]} ${OTHER_NAMES[sport] ?? ''}`).includes(searchKey(search)),
  );
  return (
    <Column gap="s">
      {search !== undefined && (
        <Input
          label="Search sports"
          placeholder="Search sports"
          icon="magnify"
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
        />
      )}
      <Row wrap role="group" aria-label="Sports">
        {shown.map((sport) => (
          <Chip
            key={sport}
            label={SPORT_NAMES[sport]}
            before={<SportTile sport={sport} size={22} />}
            selected={value.includes(sport)}
            onPress={() => onChange(toggled(value, sport))}
          />
        ))}
        {search === undefined && (
          <Chip
            role="button"
            label="More"
            aria-label="More sports"
            selected={false}
            after={<Icon name="chevron-down" size={18} />}
            onPress={() => setSearch('')}
          />
        )}
        {shown.length === 0 && <Text color="quiet">No sport has that name. Try “Other”.</Text>}
      </Row>
    </Column>
  );
}
