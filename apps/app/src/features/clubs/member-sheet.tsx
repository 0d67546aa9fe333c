import {
  ACCOUNT_AGE,
  type Club,
  contract,
  isUnder,
  type Member,
  type MemberChanges,
  memberFields,
} from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { api } from '@/data/api';
import { ChooseMany } from '@/ui/choices';
import { Checkbox } from '@/ui/field';
import { TextField } from '@/ui/form';
import { DayField, FieldGrid, FormField } from '@/ui/form-fields';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import type { MenuItems } from '@/ui/menu';
import { Notice } from '@/ui/notice';
import { optionsOf } from '@/ui/select';
import { useAction, useDeletion } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { refreshClubs } from './queries';

const { clubs } = contract;

const NO_CONTACT = {
  email: '',
  phone: '',
  birthDate: '',
  memberNumber: '',
  guardianName: '',
  emergencyName: '',
  emergencyPhone: '',
};

export function useMemberMenu(club: Club, { id, name, userId, role, status }: Member): MenuItems {
  const navigation = useNavigation();
  const edit = (body: MemberChanges): Promise<unknown> =>
    api(clubs.editMember, { params: { id }, body }).then(refreshClubs);
  const change = useAction(edit);
  const remove = useDeletion(
    `Remove ${name}?`,
    'They lose their places in coming sessions, and their attendance stays. They see nothing more that is for members, unless their account also answers for someone else on the roster.',
    () => edit({ status: 'removed' }),
    'Yes, remove them',
  );
  const erase = useDeletion(
    `Erase ${name}?`,
    "Their details and attendance go for good. This can't be undone.",
    () => api(clubs.deleteMember, { params: { id } }).then(refreshClubs),
    'Yes, erase them',
  );
  const handOver = useDeletion(
    `Hand the club to ${name}?`,
    "You stay on its staff. From then on the club runs on their Club plan, and is read-only while they have none. Your own plan isn't cancelled.",
    () => api(clubs.handOver, { params: { id: club.id }, body: { memberId: id } }).then(refreshClubs),
    'Yes, hand it over',
  );
  const promotes = club.myRole === 'owner' && role !== 'owner' && status === 'active' && userId !== null;
  return [
    userId !== null && {
      icon: 'account',
      title: 'See their profile',
      onPress: () => navigation.navigate('Person', { id: userId }),
    },
    promotes && {
      icon: 'shield-account',
      title: role === 'staff' ? 'Take off the staff' : 'Make staff',
      onPress: () => change.run({ role: role === 'staff' ? 'member' : 'staff' }),
    },
    promotes && { icon: 'shield-star', title: 'Hand the club over', onPress: handOver.run },
    status === 'pending' && {
      icon: 'close',
      title: 'Decline',
      danger: true,
      onPress: () => change.run({ status: 'removed' }),
    },
    status === 'active' &&
      (role === 'member' || promotes) && {
        icon: 'account-cancel',
        title: 'Remove from the club',
        danger: true,
        onPress: remove.run,
      },
    status === 'removed' && {
      icon: 'delete-outline',
      title: 'Erase for good',
      danger: true,
      onPress: erase.run,
    },
  ];
}

interface Props {
  club: Club;
  member: Member | undefined;
  /** The team that a new member starts in. */
  teamId: string | undefined;
  onClose(): void;
}

export function MemberSheet({ club, member, teamId, onClose }: Props): ReactNode {
  const form = useFormOf(memberFields, {
    ...NO_CONTACT,
    name: '',
    isJunior: false,
    teamIds: teamId ? [teamId] : [],
    ...member,
    ...member?.contact,
  });
  const [isJunior, born] = useWatch({ control: form.control, name: ['isJunior', 'birthDate'] });
  const isChild = isUnder(ACCOUNT_AGE, born, useFormat().today());
  return (
    <FormSheet
      title={member?.name ?? 'Add a member'}
      form={form}
      action={member ? 'Save changes' : 'Add to the roster'}
      save={(body) =>
        (member
          ? api(clubs.editMember, { params: { id: member.id }, body })
          : api(clubs.addMember, { params: { id: club.id }, body })
        ).then(refreshClubs)
      }
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Name" autoCapitalize="words" />
      {!member?.hasAccount && (
        <FormField form={form} name="isJunior" label="Age">
          {({ value, onChange }) => (
            <Checkbox label="A junior, whose guardian replies" checked={value} onChange={onChange} />
          )}
        </FormField>
      )}
      {isJunior && <TextField form={form} name="guardianName" label="Guardian" autoCapitalize="words" />}
      <TextField
        form={form}
        name="email"
        label={isJunior ? "Guardian's email" : 'Email'}
        hint={
          member?.hasAccount
            ? 'An account replies for them, and keeps doing so if you change this.'
            : 'It gets an invitation, and a reply link before each session.'
        }
        inputMode="email"
        autoCapitalize="none"
      />
      {club.teams.length > 0 && (
        <FormField form={form} name="teamIds" label="Teams">
          {(control) => <ChooseMany {...control} options={optionsOf(club.teams, ({ name }) => name)} />}
        </FormField>
      )}
      <FieldGrid>
        <TextField form={form} name="phone" label="Phone" inputMode="tel" />
        <TextField form={form} name="memberNumber" label="Member number" />
      </FieldGrid>
      <DayField form={form} name="birthDate" label="Date of birth" />
      {isChild && !isJunior && !member?.hasAccount && (
        <Notice
          icon="alert-circle"
          text={`They are under ${ACCOUNT_AGE}. Mark them as a junior, or every member sees their name.`}
        />
      )}
      <TextField
        form={form}
        name="emergencyName"
        label="Emergency contact"
        hint="Only staff see contact details."
        autoCapitalize="words"
      />
      <TextField form={form} name="emergencyPhone" label="Emergency phone" inputMode="tel" />
    </FormSheet>
  );
}
