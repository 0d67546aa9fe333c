import { ApiError, contract, MAX_POST_PHOTOS, type Post } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { useRead } from '@/data/reads';
import { ActivityToShare, type Sharing } from '@/features/activities';
import { EventRow } from '@/features/events';
import { ListingToShare } from '@/features/market';
import { Attachments, keysOf } from '@/features/uploads';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { messageOf } from '@/ui/error-message';
import { Field, Input } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Body, Footer, Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { toast } from '@/ui/toast';
import { useLeaveGuard } from '@/ui/use-leave-guard';
import { ClubPostFields, FOR_MEMBERS, withoutBlanks } from './club-choices';
import { blankPost, forgetPostDraft, type PostDraft, usePostDraft } from './draft';
import { MentionPicker } from './mentions';
import { refreshPosts, showPost } from './queries';

const { feed, events } = contract;

const MOODS = ['Pumped', 'Proud', 'Happy', 'Calm', 'Tired', 'Sore', 'Gutted'];

type Written = Pick<PostDraft, 'text' | 'mentionIds' | 'mood'>;

interface FormProps {
  value: Written;
  onChange(changes: Partial<Written>): void;
  action: string;
  save(): Promise<void>;
  hint?: string;
  forClub: boolean;
  /** What goes with the text. */
  children?: ReactNode;
}

function PostForm({ value, onChange, action, save, hint, forClub, children }: FormProps): ReactNode {
  const saving = useMutation({ mutationFn: save });
  const textError = saving.error instanceof ApiError ? saving.error.fields?.text : undefined;
  return (
    <>
      <Body>
        <Column gap="s">
          <Field label="Your post" hint={hint} error={textError}>
            <Input
              label="Your post"
              placeholder={`${forClub ? "What's the news, or the question?" : 'How did it go?'} Type @ to mention someone.`}
              multiline
              value={value.text}
              invalid={textError !== undefined}
              onChangeText={(text) => onChange({ text })}
              style={{ minHeight: 140 }}
            />
          </Field>
          <MentionPicker words={value} onChange={onChange} />
        </Column>
        {children}
        {!forClub && (
          <Field label="Mood">
            <Row wrap role="group" aria-label="Mood">
              {MOODS.map((mood) => (
                <Chip
                  key={mood}
                  label={mood}
                  selected={mood === value.mood}
                  onPress={() => onChange({ mood: mood === value.mood ? null : mood })}
                />
              ))}
            </Row>
          </Field>
        )}
      </Body>
      <Footer>
        {saving.error && !textError && <Notice tone="danger" text={messageOf(saving.error)} />}
        <Button kind="primary" label={action} busy={saving.isPending} onPress={() => saving.mutate()} />
      </Footer>
    </>
  );
}

export function NewPostScreen({
  route,
}: StaticScreenProps<
  { event?: string; activity?: string; club?: string; listing?: string } | undefined
>): ReactNode {
  const navigation = useNavigation();
  const me = useMe().data;
  const eventId = route.params?.event;
  const event = useRead(
    events.get,
    { params: { id: eventId ?? '' } },
    { enabled: eventId !== undefined },
  ).data;
  const clubId = route.params?.club;
  const [draft, setDraft] = usePostDraft(clubId);
  const [listingId, setListingId] = useState(route.params?.listing);
  const [sharing, setSharing] = useState<Sharing>({ activityId: route.params?.activity });

  async function save({ id, attachments, club = FOR_MEMBERS, ...words }: PostDraft): Promise<void> {
    const mediaKeys = keysOf(attachments);
    const extras = clubId ? { clubId, ...withoutBlanks(club) } : sharing;
    await api(feed.create, {
      body: { ...words, mediaKeys, eventId, listingId, ...extras },
      idempotencyKey: id,
    });
    setDraft(blankPost());
    await forgetPostDraft(me?.id, clubId);
    refreshPosts();
    if (clubId) navigation.navigate('Club', { id: clubId }, { pop: true });
    else navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true });
  }
  const audience = clubId
    ? 'Every member is told'
    : `${me?.profile?.isPrivate ? 'Only your followers' : 'Anyone on Fieldday'} can see it`;
  const hint = `${audience}. It's kept as a draft until you post.`;
  return (
    <Screen title={clubId ? 'Post as the club' : 'New post'}>
      {draft && (
        <PostForm
          value={draft}
          onChange={(changes) => setDraft({ ...draft, ...changes })}
          action="Post"
          save={() => save(draft)}
          hint={hint}
          forClub={clubId !== undefined}
        >
          <Attachments
            maxPhotos={MAX_POST_PHOTOS}
            orVideo
            files={draft.attachments}
            onChange={(edit) => setDraft((now) => now && { ...now, attachments: edit(now.attachments) })}
          />
          {clubId ? (
            <ClubPostFields
              value={draft.club ?? FOR_MEMBERS}
              onChange={(club) => setDraft({ ...draft, club })}
            />
          ) : (
            <ActivityToShare value={sharing} onChange={setSharing} />
          )}
          <ListingToShare value={listingId} onChange={setListingId} />
          {event && <EventRow event={event} onPress={() => navigation.navigate('Event', { id: event.id })} />}
        </PostForm>
      )}
    </Screen>
  );
}

function EditForm({ post }: { post: Post }): ReactNode {
  const navigation = useNavigation();
  const [value, setValue] = useState<Written>({ text: post.text, mood: post.mood, mentionIds: [] });
  const release = useLeaveGuard(value.text !== post.text || value.mood !== post.mood);
  async function save(): Promise<void> {
    showPost(await api(feed.edit, { params: { id: post.id }, body: value }));
    release();
    navigation.goBack();
    toast('Changes saved.');
  }
  return (
    <PostForm
      value={value}
      onChange={(changes) => setValue({ ...value, ...changes })}
      forClub={post.club !== null}
      action="Save changes"
      save={save}
    />
  );
}

export function EditPostScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <Screen title="Edit post">
      <Loaded query={useRead(feed.get, { params })}>{(post) => <EditForm post={post} />}</Loaded>
    </Screen>
  );
}
