import { type Clash, type Club, clashesBetween, contract, dayIn, type EventDetail } from '@fieldday/core';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useRead } from '@/data/reads';
import { Field } from '@/ui/field';
import type { Form } from '@/ui/form';
import { Notice } from '@/ui/notice';
import { optionsOf, Select } from '@/ui/select';
import { useFormat } from '@/ui/use-format';
import type { Draft } from '../draft';
import { datesOf } from '../draft-check';

const { clubs, clubSessions } = contract;

const NONE = 'none';
const DEADLINES: Record<string, string> = {
  2: '2 hours before',
  24: 'A day before',
  48: '2 days before',
  72: '3 days before',
  168: 'A week before',
};

const orNull = (value: string): string | null => (value === NONE ? null : value);

export function TeamField({ form: { control }, club }: { form: Form<Draft>; club: Club }): ReactNode {
  const team = useController({ control, name: 'teamId' }).field;
  if (club.teams.length === 0) return null;
  return (
    <Field label="Team" hint="Its players are asked to reply.">
      <Select
        label="Team"
        icon="account-group"
        options={{ [NONE]: 'Whole club', ...optionsOf(club.teams, ({ name }) => name) }}
        value={team.value ?? NONE}
        onChange={(id) => team.onChange(orNull(id))}
      />
    </Field>
  );
}

export function SessionFields({
  form: { control },
  club,
  coachName,
}: {
  form: Form<Draft>;
  club: Club;
  coachName: string | null | undefined;
}): ReactNode {
  const coach = useController({ control, name: 'coachId' }).field;
  const deadline = useController({ control, name: 'replyHours' }).field;
  const staff =
    useRead(clubs.members, { params: { id: club.id }, query: { staff: true, limit: 100 } }).data?.items ?? [];
  const hours = deadline.value;
  return (
    <>
      <Field label="Coach" hint="One of the club's staff.">
        <Select
          label="Coach"
          icon="whistle"
          options={{
            [NONE]: 'Nobody',
            ...(coach.value && { [coach.value]: coachName ?? '' }),
            ...optionsOf(staff, ({ name }) => name),
          }}
          value={coach.value ?? NONE}
          onChange={(id) => coach.onChange(orNull(id))}
        />
      </Field>
      <Field label="Replies close" hint="The unanswered are reminded a day before that.">
        <Select<string>
          label="Replies close"
          icon="clock-outline"
          options={{
            ...(hours !== null && { [hours]: `${hours} hours before` }),
            ...DEADLINES,
            [NONE]: 'No deadline',
          }}
          value={String(hours ?? NONE)}
          onChange={(value) => deadline.onChange(value === NONE ? null : Number(value))}
        />
      </Field>
    </>
  );
}

const SHARED: Record<Clash, string> = { team: 'players', coach: 'coach', place: 'place' };

/** A warning only: two teams may well share a pitch. */
export function ClashWarning({
  form: { control },
  club,
  timeZone,
  editing,
}: {
  form: Form<Draft>;
  club: Club;
  timeZone: string;
  editing: EventDetail | undefined;
}): ReactNode {
  const format = useFormat();
  const [startsAt, endsAt, repeat, place, teamId, coachId] = useWatch({
    control,
    name: ['startsAt', 'endsAt', 'repeat', 'place', 'teamId', 'coachId'],
  });
  const dates = datesOf({ startsAt, endsAt, repeat }, timeZone, new Date());
  const [first, last] = [dates[0], dates.at(-1)];
  const query = {
    from: first ? dayIn(club.timeZone, first.startsAt) : '',
    to: last ? dayIn(club.timeZone, last.endsAt) : '',
  };
  const sessions =
    useRead(clubSessions.list, { params: { id: club.id }, query }, { enabled: first !== undefined }).data
      ?.items ?? [];
  const clashes = sessions
    .filter(({ id, status }) => id !== editing?.id && status === 'scheduled')
    .flatMap((other) => {
      const shared = place
        ? dates.flatMap((date) =>
            clashesBetween({ ...date, ...place, placeName: place.name, teamId, coachId }, other),
          )
        : [];
      return shared.length > 0 ? { other, shared: [...new Set(shared)] } : [];
    });
  if (!clashes[0]) return null;
  const { other, shared } = clashes[0];
  const more = clashes.length > 1 ? `, and with ${clashes.length - 1} more` : '';
  return (
    <Notice
      icon="alert-circle"
      text={`Clashes with ${other.title}, ${format.moment(other.startsAt)} (same ${shared.map((what) => SHARED[what]).join(', ')})${more}.`}
    />
  );
}
