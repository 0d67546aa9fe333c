import { ApiError, contract, MAX_POST_PHOTOS, type Post } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { useRead } from '@/data/reads';
import { ActivityToShare, type Sharing } from '@/features/activities';
import { EventRow } from '@/features/events';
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
  /** What goes with the text. */
  children?: ReactNode;
}

function PostForm({ value, onChange, action, save, hint, children }: FormProps): ReactNode {
  const saving = useMutation({ mutationFn: save });
  const textError = saving.error instanceof ApiError ? saving.error.fields?.text : undefined;
  return (
    <>
      <Body>
        <Column gap="s">
          <Field label="Your post" hint={hint} error={textError}>
            <Input
              label="Your post"
              placeholder="How did it go? Type @ to mention someone."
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
}: StaticScreenProps<{ event?: string; activity?: string } | undefined>): ReactNode {
  const navigation = useNavigation();
  const me = useMe().data;
  const eventId = route.params?.event;
  const event = useRead(
    events.get,
    { params: { id: eventId ?? '' } },
    { enabled: eventId !== undefined },
  ).data;
  const [draft, setDraft] = usePostDraft();
  const [sharing, setSharing] = useState<Sharing>({ activityId: route.params?.activity });

  async function save({ id, attachments, ...words }: PostDraft): Promise<void> {
    const mediaKeys = keysOf(attachments);
    await api(feed.create, { body: { ...words, mediaKeys, eventId, ...sharing }, idempotencyKey: id });
    setDraft(blankPost());
    await forgetPostDraft(me?.id);
    refreshPosts();
    navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true });
  }
  const hint = `${me?.profile?.isPrivate ? 'Only your followers' : 'Anyone on Fieldday'} can see it. It's kept as a draft until you post.`;
  return (
    <Screen title="New post">
      {draft && (
        <PostForm
          value={draft}
          onChange={(changes) => setDraft({ ...draft, ...changes })}
          action="Post"
          save={() => save(draft)}
          hint={hint}
        >
          <Attachments
            maxPhotos={MAX_POST_PHOTOS}
            orVideo
            files={draft.attachments}
            onChange={(edit) => setDraft((now) => now && { ...now, attachments: edit(now.attachments) })}
          />
          <ActivityToShare value={sharing} onChange={setSharing} />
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
