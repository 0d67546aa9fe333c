import { contract } from '@fieldday/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { remember, useRead } from '@/data/reads';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Body, Footer, Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { About, Scoreboard, Where } from '../event-facts';
import { ReplyButtons } from './reply-buttons';

const { mailed, replyByMail } = contract.clubSessions;

/** Mail scanners open links, so nothing is sent until a button is pressed. */
export function MailedReplyScreen({ route }: StaticScreenProps<{ token: string }>): ReactNode {
  const format = useFormat();
  const params = { token: route.params.token };
  const query = useRead(mailed, { params });
  const send = async (body: { going?: boolean; wantsMail?: boolean }): Promise<void> =>
    remember(mailed, { params }, await api(replyByMail, { params, body }));
  const setMail = useAction((wantsMail: boolean) => send({ wantsMail }));
  return (
    <Screen title={query.data?.clubName ?? 'Reply'}>
      <Loaded query={query}>
        {({ event, name, reply, replyBy, wantsMail }) => (
          <>
            <Body flush>
              <Scoreboard event={event} />
              <Column gap="xl" style={{ padding: SPACE.l }}>
                {event.status !== 'scheduled' && (
                  <Notice
                    text={
                      event.status === 'cancelled' ? 'This session was cancelled.' : 'This session is over.'
                    }
                  />
                )}
                {event.status === 'scheduled' && replyBy && (
                  <Notice icon="clock-outline" text={`Reply by: ${format.moment(replyBy)}`} />
                )}
                <Where event={event} withMap={false} />
                <About event={event} />
                {wantsMail !== null && (
                  <Button
                    kind="plain"
                    label={wantsMail ? "Stop this club's mails" : "Get this club's mails again"}
                    busy={setMail.busy}
                    onPress={() => setMail.run(!wantsMail)}
                  />
                )}
              </Column>
            </Body>
            {event.status === 'scheduled' && (
              <Footer>
                <ReplyButtons name={name} reply={reply} send={(going) => send({ going })} />
              </Footer>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
