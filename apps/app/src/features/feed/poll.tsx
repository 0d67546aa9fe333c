import { contract, type Poll, type Post } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { api } from '@/data/api';
import { useList } from '@/data/reads';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { ChooseOne, toggled } from '@/ui/choices';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { List, ListRow, RowText } from '@/ui/list';
import { counted } from '@/ui/measures';
import { Sheet } from '@/ui/sheet';
import { Empty } from '@/ui/states';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { themed } from '@/ui/theme';
import { RADIUS, SPACE, TARGET } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { showPost } from './queries';

const { vote, voters } = contract.clubPosts;

function Voters({ id, poll, onClose }: { id: string; poll: Poll; onClose(): void }): ReactNode {
  const [choice, setChoice] = useState('0');
  const options = Object.fromEntries(
    poll.options.map(({ text, count }, place) => [String(place), `${text} (${count})`]),
  );
  return (
    <Sheet tall title="Who voted" onClose={onClose}>
      <List
        source={useList(voters, { params: { id }, query: { choice: Number(choice) } }, { staleTime: 0 })}
        header={
          <Column style={{ padding: SPACE.l, paddingTop: 0 }}>
            <ChooseOne label="Answer" options={options} value={choice} onChange={setChoice} />
          </Column>
        }
        row={(person) => (
          <ListRow>
            <Avatar person={person} />
            <RowText title={person.displayName} />
          </ListRow>
        )}
        empty={<Empty title="Nobody yet" text="No member has chosen this answer." />}
      />
    </Sheet>
  );
}

export function PollView({ post: { id, club }, poll }: { post: Post; poll: Poll }): ReactNode {
  const styles = useStyles();
  const [showingVoters, setShowingVoters] = useState(false);
  const mine = poll.options.flatMap((option, place) => (option.mine ? place : []));
  const choose = useAction(async (place: number) => {
    const choices = toggled(poll.multiple ? mine : mine.filter((other) => other === place), place);
    showPost(await api(vote, { params: { id }, body: { choices } }));
  });
  const open = !poll.closed && club?.isMember === true;
  const rule = poll.closed
    ? 'closed'
    : open
      ? `choose ${poll.multiple ? 'any' : 'one'}; staff see who voted`
      : 'members vote';
  return (
    <Column gap="xs" role="group" aria-label="Poll" style={styles.poll}>
      {poll.options.map(({ text, count, mine: chosen }, place) => (
        <Tap
          key={text}
          role="checkbox"
          aria-checked={chosen}
          aria-label={`${text}, ${counted(count, 'vote')}`}
          disabled={!open}
          onPress={() => choose.busy || choose.run(place)}
          style={[styles.option, chosen && styles.chosen]}
        >
          <View style={[styles.share, { width: `${(100 * count) / Math.max(1, poll.voterCount)}%` }]} />
          <Row fill style={styles.words}>
            {chosen && <Icon name="check" size={20} />}
            <Text variant={chosen ? 'strong' : 'body'} style={{ flex: 1 }}>
              {text}
            </Text>
            <Text variant="strong">{count}</Text>
          </Row>
        </Tap>
      ))}
      <Row>
        <Text variant="small" color="quiet" style={{ flex: 1 }}>
          {counted(poll.voterCount, 'voter')} · {rule}
        </Text>
        {club?.isStaff && <Button kind="plain" label="Who voted" onPress={() => setShowingVoters(true)} />}
      </Row>
      {showingVoters && <Voters id={id} poll={poll} onClose={() => setShowingVoters(false)} />}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  poll: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.xs },
  option: {
    minHeight: TARGET,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  chosen: { borderColor: colors.text },
  share: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.sunken },
  words: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
}));
