import { type CheckIn, type CoachedClient, contract } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { refreshed, useList } from '@/data/reads';
import { CheckInCard } from '@/features/my-coach';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/form';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { WEEKDAYS } from '@/ui/format';
import { ListRow, RowText } from '@/ui/list';
import { Panel } from '@/ui/panels';
import { Select } from '@/ui/select';
import { Failed, Skeleton } from '@/ui/states';
import { useAction } from '@/ui/use-action';

const { followUps, coaching } = contract;
const PAGE = 3;
const DAYS = { 0: 'None', ...Object.fromEntries(WEEKDAYS.map((name, index) => [index + 1, name])) };

const refreshClient = (): Promise<unknown> =>
  refreshed(followUps.checkIns, coaching.client, coaching.clients);

function ReplySheet({ checkIn: { id, reply }, onClose }: { checkIn: CheckIn; onClose(): void }): ReactNode {
  const form = useFormOf(followUps.reply.body, { text: reply ?? '' });
  return (
    <FormSheet
      title="Reply"
      onClose={onClose}
      form={form}
      action="Send reply"
      save={(body) => api(followUps.reply, { params: { id }, body }).then(refreshClient)}
    >
      <TextField form={form} name="text" label="Your reply" multiline autoFocus />
    </FormSheet>
  );
}

export function CheckInsPanel({ client: { userId, checkInWeekday } }: { client: CoachedClient }): ReactNode {
  const { items, error, reload, loadMore } = useList(followUps.checkIns, { query: { userId, limit: PAGE } });
  const [answering, setAnswering] = useState<CheckIn>();
  const setDay = useAction((day: string) =>
    api(coaching.editClient, { params: { id: userId }, body: { checkInWeekday: Number(day) || null } }).then(
      refreshClient,
    ),
  );
  return (
    <Panel flush title="Check-ins">
      <ListRow>
        <RowText title="Weekly reminder" text={items?.length === 0 ? 'They have sent none yet' : undefined} />
        <Select<string>
          label="Check-in day"
          icon="calendar"
          options={DAYS}
          value={String(checkInWeekday ?? 0)}
          onChange={setDay.run}
        />
      </ListRow>
      {!items && (error ? <Failed error={error} onRetry={reload} /> : <Skeleton />)}
      {items?.map((checkIn, index) => (
        <CheckInCard key={checkIn.id} checkIn={checkIn} before={items[index + 1]}>
          <Button
            kind={checkIn.reply ? 'plain' : 'primary'}
            label={checkIn.reply ? 'Edit reply' : 'Reply'}
            onPress={() => setAnswering(checkIn)}
            style={{ alignSelf: 'flex-end' }}
          />
        </CheckInCard>
      ))}
      {loadMore && <Button kind="plain" label="Show earlier ones" onPress={loadMore} />}
      {answering && <ReplySheet checkIn={answering} onClose={() => setAnswering(undefined)} />}
    </Panel>
  );
}
