import { MAX_POLL_OPTIONS } from '@fieldday/core';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Segments } from '@/ui/choices';
import { Checkbox, Field, Input } from '@/ui/field';
import { Column } from '@/ui/layout';
import type { ClubChoices } from './draft';

export const FOR_MEMBERS: ClubChoices = { membersOnly: true, pinned: false };

/** Empty answers are the form's spare lines. */
export const withoutBlanks = ({ poll, ...choices }: ClubChoices): ClubChoices => ({
  ...choices,
  poll: poll && { ...poll, options: poll.options.filter((option) => option.trim()) },
});

export function ClubPostFields({
  value,
  onChange,
}: {
  value: ClubChoices;
  onChange(value: ClubChoices): void;
}): ReactNode {
  const { poll } = value;
  const change = (changes: Partial<ClubChoices>): void => onChange({ ...value, ...changes });
  function answer(place: number, text: string): void {
    if (!poll) return;
    const options = poll.options.map((option, at) => (at === place ? text : option));
    change({
      poll: {
        ...poll,
        options: options.at(-1) && options.length < MAX_POLL_OPTIONS ? [...options, ''] : options,
      },
    });
  }
  return (
    <>
      {poll ? (
        <Field label="Poll">
          <Column gap="s">
            {poll.options.map((option, place) => (
              <Input
                // biome-ignore lint/suspicious/noArrayIndexKey: lines are only ever added at the end
                key={place}
                label={`Answer ${place + 1}`}
                placeholder={`Answer ${place + 1}`}
                maxLength={80}
                value={option}
                onChangeText={(text) => answer(place, text)}
              />
            ))}
            <Checkbox
              label="Allow several answers"
              checked={poll.multiple}
              onChange={(multiple) => change({ poll: { ...poll, multiple } })}
            />
            <Button kind="plain" label="Remove the poll" onPress={() => change({ poll: undefined })} />
          </Column>
        </Field>
      ) : (
        <Button
          icon="poll"
          label="Add a poll"
          onPress={() => change({ poll: { options: ['', ''], multiple: false } })}
        />
      )}
      <Field label="Who sees it">
        <Segments
          label="Who sees it"
          options={{ members: 'Members', anyone: 'Anyone on Fieldday' }}
          value={value.membersOnly ? 'members' : 'anyone'}
          onChange={(who) => change({ membersOnly: who === 'members' })}
        />
        <Checkbox
          label="Pin it to the top of the club"
          checked={value.pinned}
          onChange={(pinned) => change({ pinned })}
        />
      </Field>
    </>
  );
}
