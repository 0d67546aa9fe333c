import { type CalendarFeed, contract, type FeedScope } from '@fieldday/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { api } from '@/data/api';
import { refreshed, useList, useRead } from '@/data/reads';
import { Icon, type IconName } from '@/ui/icon';
import { Column, Section } from '@/ui/layout';
import { ListRow, RowText } from '@/ui/list';
import { Tag } from '@/ui/notice';
import { Body, Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { FeedSheet } from './feed-sheet';

const { calendars, clubs } = contract;

interface RowProps extends FeedScope {
  feeds: CalendarFeed[];
  icon: IconName;
  title: string;
  text: string;
}

/** Its address is made the first time that it is opened. */
function FeedRow({ feeds, icon, title, text, ...scope }: RowProps): ReactNode {
  const format = useFormat();
  const { quiet } = useColors();
  const [isOpen, setOpen] = useState(false);
  const feed = feeds.find(
    ({ clubId, teamId }) => clubId === (scope.clubId ?? null) && teamId === (scope.teamId ?? null),
  );
  const open = useAction(async () => {
    if (!feed) await api(calendars.makeFeed, { body: scope }).then(() => refreshed(calendars.feeds));
    setOpen(true);
  });
  return (
    <>
      <ListRow
        onPress={() => open.busy || open.run()}
        label={`${title}: ${feed ? 'show' : 'make'} its address`}
      >
        <Icon name={icon} color="quiet" />
        <RowText
          title={title}
          text={feed?.lastReadAt ? `${text}\nLast read: ${format.moment(feed.lastReadAt)}` : text}
        />
        {feed && !feed.paused && <Tag tone="good" label="On" />}
        {open.busy ? (
          <ActivityIndicator color={quiet} />
        ) : (
          <Icon name={feed ? 'chevron-right' : 'plus'} color="quiet" />
        )}
      </ListRow>
      {isOpen && feed && <FeedSheet title={title} feed={feed} onClose={() => setOpen(false)} />}
    </>
  );
}

function Rows({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { rule } = useColors();
  return (
    <Section title={title}>
      <Column style={{ marginHorizontal: -SPACE.l, borderTopWidth: 1, borderColor: rule }}>{children}</Column>
    </Section>
  );
}

function ClubFeeds({ clubId, feeds }: { clubId: string; feeds: CalendarFeed[] }): ReactNode {
  return (
    <Loaded query={useRead(clubs.get, { params: { id: clubId } })}>
      {({ name, myRole, teams }) =>
        myRole && (
          <Rows title={name}>
            <FeedRow
              feeds={feeds}
              clubId={clubId}
              icon="shield-star"
              title={name}
              text="Every session of every team"
            />
            {[...teams]
              .sort((a, b) => Number(b.mine) - Number(a.mine))
              .map((team) => (
                <FeedRow
                  key={team.id}
                  feeds={feeds}
                  clubId={clubId}
                  teamId={team.id}
                  icon="account-group"
                  title={team.name}
                  text="Its sessions, and the whole club's"
                />
              ))}
          </Rows>
        )
      }
    </Loaded>
  );
}

function Feeds({ feeds, onlyClub }: { feeds: CalendarFeed[]; onlyClub: string | undefined }): ReactNode {
  const mine = useList(clubs.mine, {}).items ?? [];
  const clubIds = onlyClub ? [onlyClub] : mine.filter(({ myRole }) => myRole).map(({ id }) => id);
  const paused = feeds.filter((feed) => feed.paused);
  return (
    <Body>
      <Text color="quiet">
        Subscribe once, and your calendar app follows changes and cancellations. It can take up to a day to
        catch up, so Fieldday still tells you at once.
      </Text>
      <Rows title="You">
        <FeedRow
          feeds={feeds}
          icon="calendar-check"
          title="My whole schedule"
          text="Your games, planned training and club sessions, your juniors' too"
        />
      </Rows>
      {clubIds.map((id) => (
        <ClubFeeds key={id} clubId={id} feeds={feeds} />
      ))}
      {paused.length > 0 && (
        <Rows title="Former clubs">
          {paused.map(({ id, clubId, teamId, clubName }) => (
            <FeedRow
              key={id}
              feeds={feeds}
              clubId={clubId ?? undefined}
              teamId={teamId ?? undefined}
              icon="link-off"
              title={clubName ?? 'Club'}
              text={`${teamId ? "A team's" : 'Its'} calendar is now empty`}
            />
          ))}
        </Rows>
      )}
    </Body>
  );
}

export function CalendarFeedsScreen({ route }: StaticScreenProps<{ club?: string } | undefined>): ReactNode {
  return (
    <Screen title="Calendar feeds">
      <Loaded query={useRead(calendars.feeds, {})}>
        {({ items }) => <Feeds feeds={items} onlyClub={route.params?.club} />}
      </Loaded>
    </Screen>
  );
}
