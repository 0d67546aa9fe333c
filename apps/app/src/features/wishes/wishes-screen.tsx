import { contract, DAY_PART_NAMES, SPORT_NAMES, type Wish } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { useList, useRead } from '@/data/reads';
import { LEVELS } from '@/features/events';
import { Button, IconButton } from '@/ui/button';
import { weekdayName } from '@/ui/calendar';
import { Column } from '@/ui/layout';
import { ActionRow, List, RowText } from '@/ui/list';
import { Tag } from '@/ui/notice';
import { Footer, Screen } from '@/ui/screen';
import { SportTile } from '@/ui/sports';
import { Empty } from '@/ui/states';
import { useDeletion } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { FittingGames } from './fitting-games';
import { ProposalCard } from './proposal-card';
import { refreshWishes } from './queries';

const { wishes } = contract;

const USUAL_DAYS: Record<string, string> = { 1234567: 'Any day', 12345: 'Weekdays', 67: 'Weekends' };

function WishRow({
  wish: { id, sport, level, weekdays, times, radiusM, placeName, expiresAt },
}: {
  wish: Wish;
}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const remove = useDeletion('Delete this wish?', 'Its alerts stop.', () =>
    api(wishes.delete, { params: { id } }).then(refreshWishes),
  );
  const days = USUAL_DAYS[weekdays.join('')] ?? weekdays.map((weekday) => weekdayName(weekday)).join(', ');
  const hours =
    times.length === 3 ? '' : `, ${times.map((part) => DAY_PART_NAMES[part].toLowerCase()).join(' or ')}`;
  return (
    <ActionRow
      onPress={() => navigation.navigate('EditWish', { id })}
      actions={
        <IconButton
          icon="delete-outline"
          color="quiet"
          label={`Delete the wish for ${SPORT_NAMES[sport]}`}
          onPress={remove.run}
        />
      }
    >
      <SportTile sport={sport} size={44} />
      <RowText
        title={`${SPORT_NAMES[sport]}, ${LEVELS[level].toLowerCase()}`}
        text={`${days}${hours}\nWithin ${format.distance(radiusM)}, ${placeName}`}
      />
      {Date.parse(expiresAt) <= Date.now() && <Tag label="Lapsed" />}
    </ActionRow>
  );
}

export function WishesScreen(): ReactNode {
  const navigation = useNavigation();
  const own = useList(wishes.list, {});
  const proposals = useRead(wishes.proposals, {}, { staleTime: 0 }).data?.items ?? [];
  return (
    <Screen
      title="Wishes"
      actions={
        <IconButton
          icon="map-marker-radius"
          label="What others wish for"
          color="onBoard"
          onPress={() => navigation.navigate('Demand')}
        />
      }
    >
      <List
        reading
        source={own}
        footer={own.items?.length ? <FittingGames /> : undefined}
        header={
          <Column>
            {proposals.map((proposal) => (
              <ProposalCard key={proposal.id} proposal={proposal} />
            ))}
          </Column>
        }
        row={(wish) => <WishRow wish={wish} />}
        empty={
          <Empty
            icon="hand-back-right"
            title="No wishes yet"
            text="Say what you'd play, when and where. When enough people want the same, it becomes a game."
          />
        }
      />
      <Footer>
        <Button
          kind={own.items?.length || proposals.length > 0 ? 'secondary' : 'primary'}
          icon="plus"
          label="Make a wish"
          onPress={() => navigation.navigate('NewWish')}
        />
      </Footer>
    </Screen>
  );
}
