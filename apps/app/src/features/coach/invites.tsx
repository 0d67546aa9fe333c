import { contract, type Invite } from '@fieldday/core';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { refreshed, useList } from '@/data/reads';
import { Button } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { LinkButtons } from '@/ui/link-buttons';
import { ListRow, RowText } from '@/ui/list';
import { Panel } from '@/ui/panels';
import { QrCode } from '@/ui/qr-code';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';

const { coaching } = contract;

async function newInvite(): Promise<Invite> {
  const invite = await api(coaching.invite);
  void refreshed(coaching.invites);
  return invite;
}

function InviteSheet({
  invite: { id, code, url, label, expiresAt },
  onChange,
}: {
  invite: Invite;
  onChange(invite: Invite | undefined): void;
}): ReactNode {
  const format = useFormat();
  const another = useAction(() => newInvite().then(onChange));
  const revoke = useAction(async () => {
    await api(coaching.revokeInvite, { params: { id } });
    await refreshed(coaching.invites);
    onChange(undefined);
  });
  return (
    <Sheet title="Invite a client" onClose={() => onChange(undefined)}>
      <Column gap="s" style={{ alignItems: 'center' }}>
        <QrCode text={url} label="QR code of the invite's link" />
        <Text variant="display" selectable testID="invite-code" style={{ letterSpacing: 6 }}>
          {code}
        </Text>
        <Text variant="small" color="quiet" center>
          For {label || 'one client'}, until {format.date(format.local(expiresAt))}. They scan it, open the
          link, or type the code under Activity, Today.
        </Text>
      </Column>
      <LinkButtons url={url} text="Train with me on Fieldday:" />
      <Button icon="plus" label="Invite another" busy={another.busy} onPress={another.run} />
      <Button kind="plain" label="Revoke this code" busy={revoke.busy} onPress={revoke.run} />
    </Sheet>
  );
}

export function InviteButton(): ReactNode {
  const [invite, setInvite] = useState<Invite>();
  const create = useAction(() => newInvite().then(setInvite));
  return (
    <>
      <Button
        kind="primary"
        icon="account-plus"
        label="Invite a client"
        busy={create.busy}
        onPress={create.run}
        grow
      />
      {invite && <InviteSheet invite={invite} onChange={setInvite} />}
    </>
  );
}

export function OpenInvites(): ReactNode {
  const format = useFormat();
  const invites = useList(coaching.invites, {}).items ?? [];
  const [shown, setShown] = useState<Invite>();
  const copy = useAction(async () => {
    const lines = invites.map(({ label, code, url }) => [label, code, url].join('\t'));
    toast(
      (await setStringAsync(lines.join('\n')))
        ? 'Names, codes and links copied.'
        : "They couldn't be copied.",
    );
  });
  return (
    <Column style={{ marginTop: SPACE.s }}>
      {invites.length > 0 && (
        <Panel
          flush
          title={`Not joined yet: ${invites.length}`}
          action={<Button kind="plain" label="Copy all" onPress={copy.run} />}
        >
          {invites.map((invite) => (
            <ListRow key={invite.id} onPress={() => setShown(invite)}>
              <IconTile name="qrcode" />
              <RowText
                title={invite.label || invite.code}
                text={`${invite.label && `${invite.code} · `}Until ${format.date(format.local(invite.expiresAt))}`}
              />
            </ListRow>
          ))}
        </Panel>
      )}
      {shown && <InviteSheet invite={shown} onChange={setShown} />}
    </Column>
  );
}
