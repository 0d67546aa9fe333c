import { type Club, contract } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { allowNotifications } from '@/data/push';
import { useRead } from '@/data/reads';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/form';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { Column, Row } from '@/ui/layout';
import { LinkButtons } from '@/ui/link-buttons';
import { Notice } from '@/ui/notice';
import { QrCode } from '@/ui/qr-code';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useAction, useDeletion } from '@/ui/use-action';
import { clubChanged } from './queries';

const { clubs } = contract;
const junior = clubs.join.body.pick({ juniorName: true }).required();

interface Props {
  club: Club;
  inviteToken?: string | undefined;
}

export function JuniorSheet({ club, inviteToken, onClose }: Props & { onClose(): void }): ReactNode {
  const form = useFormOf(junior, { juniorName: '' });
  async function save(body: { juniorName: string }): Promise<void> {
    clubChanged(await api(clubs.join, { params: { id: club.id }, body: { ...body, inviteToken } }));
    toast(
      club.visibility === 'public' || inviteToken
        ? `${body.juniorName} is signed up.`
        : 'The club has your request.',
    );
  }
  return (
    <FormSheet title="Sign up a junior" form={form} action="Sign them up" save={save} onClose={onClose}>
      <TextField
        form={form}
        name="juniorName"
        label="Their name"
        hint="You reply for them. Only you and the club's staff see their name."
        autoCapitalize="words"
      />
    </FormSheet>
  );
}

/** The way in for outsiders, and for anyone whom the roster is waiting for. */
export function Joining({ club, inviteToken }: Props): ReactNode {
  const params = { id: club.id };
  const [forJunior, setForJunior] = useState(false);
  const join = useAction(async () => {
    clubChanged(await api(clubs.join, { params, body: { inviteToken } }));
    void allowNotifications();
  });
  const leave = useAction(() => api(clubs.leave, { params }).then(clubChanged));
  const decline = useDeletion(
    'Decline the invitation?',
    `This takes ${club.invitedNames.join(', ')} off the roster and out of coming sessions.`,
    () => api(clubs.leave, { params }).then(clubChanged),
    'Yes, decline it',
  );
  const follow = useAction(() =>
    api(club.following ? clubs.unfollow : clubs.follow, { params }).then(clubChanged),
  );

  if (club.invitedNames.length > 0)
    return (
      <Column gap="s">
        <Notice
          icon="email-outline"
          text={`The roster has your address for ${club.invitedNames.join(', ')}. Accept to reply in the app.`}
        />
        <Button kind="primary" label="Accept invitation" busy={join.busy} onPress={join.run} />
        {!club.myRole && (
          <Button kind="plain" label="Take me off the roster" busy={decline.busy} onPress={decline.run} />
        )}
      </Column>
    );
  if (club.myRole) return null;
  if (club.myStatus === 'pending' && !inviteToken)
    return (
      <Notice icon="clock-outline" text="You asked to join. You'll hear once the staff approve it.">
        <Button kind="plain" label="Take it back" busy={leave.busy} onPress={leave.run} />
      </Notice>
    );
  return (
    <Column gap="s">
      <Row wrap>
        <Button
          label={club.following ? 'Following' : 'Follow'}
          icon={club.following ? 'check' : 'plus'}
          busy={follow.busy}
          onPress={follow.run}
        />
        <Button
          kind="primary"
          label={club.visibility === 'public' || inviteToken ? 'Join the club' : 'Ask to join'}
          busy={join.busy}
          onPress={join.run}
          grow
        />
      </Row>
      <Button kind="plain" label="Sign up a junior" onPress={() => setForJunior(true)} />
      {forJunior && <JuniorSheet club={club} inviteToken={inviteToken} onClose={() => setForJunior(false)} />}
    </Column>
  );
}

export function InviteSheet({ club, onClose }: { club: Club; onClose(): void }): ReactNode {
  const params = { id: club.id };
  const link = useRead(clubs.inviteLink, { params }, { gcTime: 0, refetchOnWindowFocus: false });
  const revoke = useAction(async () => {
    await api(clubs.revokeInviteLink, { params });
    toast('That link no longer works.');
    onClose();
  });
  return (
    <Sheet title="Invite link" onClose={onClose}>
      <Loaded query={link}>
        {({ url }) => (
          <>
            <Column gap="s" style={{ alignItems: 'center' }}>
              <QrCode text={url} label="QR code of the invite link" />
              <Text variant="small" color="quiet" center>
                Anyone with this link joins without approval, until you stop it.
              </Text>
            </Column>
            <LinkButtons url={url} text={`Join ${club.name} on Fieldday:`} />
            <Button kind="plain" label="Stop this link" busy={revoke.busy} onPress={revoke.run} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
