import { LOCAL_RADIUS_M } from '@fieldday/core';
import type { ReactNode } from 'react';
import { useConnection } from '@/data/connection';
import { VenueCredits } from '@/features/places';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { NO_FILTERS, narrows } from './filters';
import type { Exploring } from './use-exploring';

const CENTRED = { justifyContent: 'center' } as const;

export function ResultHeading({ exploring }: { exploring: Exploring }): ReactNode {
  const format = useFormat();
  const { rule } = useColors();
  const { list, beyond, spot, reach, soonest } = exploring;
  const count = (list.items?.length ?? 0) + (spot ? 0 : beyond);
  const noun = list.items?.every(({ kind }) => kind === 'events') ? 'event' : 'result';
  const area = spot
    ? 'at this spot'
    : reach === 'local'
      ? `within ${format.distance(LOCAL_RADIUS_M)}`
      : 'in view';
  const waiting = list.error ? 'Nothing loaded' : 'Looking around…';
  return (
    <Row
      style={{
        minHeight: 45,
        paddingLeft: SPACE.l,
        paddingRight: SPACE.s,
        borderBottomWidth: 1,
        borderColor: rule,
      }}
    >
      <Column fill>
        <Text variant="strong" role="status">
          {list.items
            ? `${count.toLocaleString(format.region.locale)} ${noun}${count === 1 ? '' : 's'} ${area}`
            : waiting}
        </Text>
      </Column>
      {spot && <Button kind="plain" label="Show all" onPress={() => exploring.setSpot(undefined)} />}
      {!spot && count > 1 && (
        <Button
          kind="plain"
          icon="swap-vertical"
          label={soonest ? 'Soonest' : 'Nearest'}
          onPress={() => exploring.setSoonest(!soonest)}
        />
      )}
    </Row>
  );
}

export function ResultList({
  exploring,
  onCreate,
  onWish,
}: {
  exploring: Exploring;
  onCreate(): void;
  onWish(): void;
}): ReactNode {
  const offline = !useConnection(({ reachable }) => reachable);
  const { list, beyond, spot, filters } = exploring;
  const wish = <Button icon="hand-back-right" label="Make a wish" onPress={onWish} />;
  const empty = narrows(filters) ? (
    <Empty title="Nothing matches" text="Try fewer filters, or another area.">
      <Row wrap style={CENTRED}>
        <Button label="Clear filters" onPress={() => exploring.changeFilters(NO_FILTERS)} />
        {wish}
      </Row>
    </Empty>
  ) : (
    <Empty title="No games here yet" text="Put one on the map, and people nearby can join.">
      <Row wrap style={CENTRED}>
        <Button kind="primary" label="Create an event" onPress={onCreate} />
        {wish}
      </Row>
    </Empty>
  );
  const more = (
    <Text variant="small" color="quiet" center style={{ padding: SPACE.l }}>
      These are the nearest to the middle of the map. Move it or zoom in to see the others.
    </Text>
  );
  return (
    <Column fill testID="results">
      {offline && list.items && (
        <Notice icon="cloud-off-outline" text="You're offline. The map shows what was last loaded." />
      )}
      <VenueCredits places={exploring.venues} />
      <List
        source={list}
        row={(result) => result.row()}
        empty={empty}
        footer={
          beyond > 0 && !spot ? (
            more
          ) : list.items?.length ? (
            <Empty title="Not your game?" text="Say what you'd play, and hear when it is on.">
              {wish}
            </Empty>
          ) : undefined
        }
      />
    </Column>
  );
}
