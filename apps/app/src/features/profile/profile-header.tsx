import type { Profile } from '@fieldday/core';
import type { ReactNode } from 'react';
import { Avatar } from '@/ui/avatar';
import { Column, Row } from '@/ui/layout';
import { SportList } from '@/ui/sports';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';

export function ProfileHeader({ profile }: { profile: Profile }): ReactNode {
  const format = useFormat();
  return (
    <Column gap="l">
      <Row gap="l">
        <Avatar person={profile} size={88} />
        <Column fill>
          <Text variant="title" role="heading" aria-level={2}>
            {profile.displayName}
          </Text>
          <Text variant="small" color="quiet">
            On Fieldday since {format.local(profile.createdAt).toFormat('LLLL yyyy', { locale: 'en-US' })}
          </Text>
        </Column>
      </Row>
      {profile.bio ? <Text>{profile.bio}</Text> : null}
      <SportList sports={profile.sports} />
    </Column>
  );
}
