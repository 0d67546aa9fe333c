import type { ClubFacts } from '@fieldday/core';
import type { ReactNode } from 'react';
import { openDirections } from '@/platform/directions';
import { ClubLogo } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { RowText } from '@/ui/list';
import { counted } from '@/ui/measures';
import { Board, Panel } from '@/ui/panels';
import { SportList } from '@/ui/sports';
import { Text } from '@/ui/text';
import { toastError } from '@/ui/toast';

/** What anyone may know of a club. */
export function ClubBoard({
  club,
  children,
}: {
  club: ClubFacts & { followerCount?: number };
  children?: ReactNode;
}): ReactNode {
  const counts = [
    counted(club.memberCount, 'member'),
    club.followerCount ? counted(club.followerCount, 'follower') : '',
  ];
  return (
    <>
      <Board>
        <Row gap="l">
          <ClubLogo club={club} size={72} />
          <Column fill gap="xs">
            <Text variant="title" color="onBoard" role="heading" aria-level={2}>
              {club.name}
            </Text>
            <SportList sports={club.sports} color="onBoardQuiet" />
            <Text variant="small" color="onBoardQuiet">
              {counts.filter(Boolean).join(' · ')}
            </Text>
          </Column>
        </Row>
      </Board>
      <Panel title="About">
        {club.description ? <Text selectable>{club.description}</Text> : null}
        <Row gap="m">
          <RowText title={club.address} text="Home ground" />
          <Button
            icon="directions"
            label="Directions"
            onPress={() => openDirections(club).catch(toastError)}
          />
        </Row>
        {children}
      </Panel>
    </>
  );
}
