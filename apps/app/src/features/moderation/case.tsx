import type { Person } from '@fieldday/core';
import type { ReactNode } from 'react';
import { Avatar } from '@/ui/avatar';
import { Card, Row } from '@/ui/layout';
import { RowText } from '@/ui/list';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';

export function Case({
  author,
  about,
  tag,
  excerpt,
  children,
}: {
  author: Person | null;
  about: string;
  tag: ReactNode;
  excerpt: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card gap="m" role="article" style={{ padding: SPACE.l }}>
      <Row gap="m">
        {author && <Avatar person={author} />}
        <RowText title={author?.displayName ?? 'Deleted account'} text={about} />
        {tag}
      </Row>
      {excerpt ? <Text selectable>{excerpt}</Text> : null}
      {children}
    </Card>
  );
}
