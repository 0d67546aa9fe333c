import type { Mention } from '@fieldday/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { usePeopleSearch } from '@/features/people';
import { Avatar } from '@/ui/avatar';
import { Chip } from '@/ui/choices';
import { LinkedText } from '@/ui/linked-text';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';

export interface Words {
  text: string;
  mentionIds: string[];
}

const BEING_TYPED = /(^|\s)@([^\s@]*(?: [^\s@]+)?)$/;

/** Offers people while the text ends in "@" and the start of a name. */
export function MentionPicker({
  words,
  onChange,
}: {
  words: Words;
  onChange(words: Words): void;
}): ReactNode {
  const typed = words.text.match(BEING_TYPED)?.[2];
  const people = usePeopleSearch(typed).data?.items;
  if (typed === undefined || !people?.length) return null;
  const choose = ({ id, displayName }: Mention): void =>
    onChange({
      text: words.text.replace(BEING_TYPED, (_, before: string) => `${before}@${displayName} `),
      mentionIds: [...words.mentionIds, id].slice(-20),
    });
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      style={{ flexGrow: 0 }}
      contentContainerStyle={{ gap: SPACE.s }}
    >
      {people.slice(0, 8).map((person) => (
        <Chip
          key={person.id}
          role="button"
          label={person.displayName}
          aria-label={`Mention ${person.displayName}`}
          selected={false}
          before={<Avatar person={person} size={24} />}
          onPress={() => choose(person)}
        />
      ))}
    </ScrollView>
  );
}

function Mentions({ text, mentions }: { text: string; mentions: Mention[] }): ReactNode {
  const navigation = useNavigation();
  const longestFirst = [...mentions].sort((a, b) => b.displayName.length - a.displayName.length);
  const parts: ReactNode[] = [];
  let plainFrom = 0;
  for (let at = text.indexOf('@'); at >= 0; at = text.indexOf('@', Math.max(at + 1, plainFrom))) {
    const person = longestFirst.find(({ displayName }) => text.startsWith(displayName, at + 1));
    if (!person) continue;
    parts.push(
      text.slice(plainFrom, at),
      <Text
        key={at}
        variant="strong"
        color="accent"
        role="link"
        onPress={() => navigation.dispatch(StackActions.push('Person', { id: person.id }))}
      >
        @{person.displayName}
      </Text>,
    );
    plainFrom = at + 1 + person.displayName.length;
  }
  return [...parts, text.slice(plainFrom)];
}

/** Text in which each mention opens that person's profile, and each link its page. */
export function MentionText({
  text,
  mentions,
  lines,
}: {
  text: string;
  mentions: Mention[];
  lines?: number | undefined;
}): ReactNode {
  return (
    <Text selectable numberOfLines={lines}>
      <LinkedText text={text} plain={(words) => <Mentions text={words} mentions={mentions} />} />
    </Text>
  );
}
