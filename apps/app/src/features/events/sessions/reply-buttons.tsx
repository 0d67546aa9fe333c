import type { SessionReply } from '@fieldday/core';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

export const REPLIES: Record<SessionReply, string> = {
  going: 'Going',
  waitlist: 'Waiting',
  not_going: 'Not going',
  unanswered: 'Unanswered',
};

const STANDING: Record<SessionReply, string> = {
  going: 'is going',
  waitlist: 'is on the waitlist',
  not_going: 'is not going',
  unanswered: 'has not answered',
};

interface Props {
  name: string;
  reply: SessionReply;
  send(going: boolean): Promise<unknown>;
}

export function ReplyButtons({ name, reply, send }: Props): ReactNode {
  const [yes, no] = [useAction(() => send(true)), useAction(() => send(false))];
  const coming = reply === 'going' || reply === 'waitlist';
  return (
    <Column gap="xs" role="group" aria-label={`Reply for ${name}`}>
      <Text variant="smallStrong" color={reply === 'going' ? 'good' : 'text'} aria-live="polite">
        {name} {STANDING[reply]}
      </Text>
      <Row>
        <Button
          label="Not going"
          kind={reply === 'not_going' ? 'chosen' : 'secondary'}
          icon={reply === 'not_going' ? 'check-circle' : undefined}
          busy={no.busy}
          onPress={no.run}
          grow
          style={{ flexBasis: 0 }}
        />
        <Button
          label="Going"
          kind={reply === 'unanswered' ? 'primary' : coming ? 'chosen' : 'secondary'}
          icon={coming ? 'check-circle' : undefined}
          busy={yes.busy}
          onPress={yes.run}
          grow
          style={{ flexBasis: 0 }}
        />
      </Row>
    </Column>
  );
}
