import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '@/data/account';
import { HomeField, NameFields, SportsField, saveProfile, useProfileForm } from '@/features/profile';
import { Button } from '@/ui/button';
import { FormError, submitter, TextField } from '@/ui/form';
import { Body, Footer } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { useLeaveGuard } from '@/ui/use-leave-guard';
import { SettingsPage } from './settings-frame';

export function EditProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const form = useProfileForm(useMe().data?.profile);
  const release = useLeaveGuard(form.formState.isDirty);
  const submit = submitter(form, async (draft) => {
    await saveProfile(draft, { first: false });
    release();
    navigation.goBack();
    toast('Profile saved.');
  });
  return (
    <SettingsPage>
      <Body>
        <NameFields form={form} />
        <TextField form={form} name="bio" label="Bio" placeholder="What you play, and when" multiline />
        <HomeField form={form} />
        <SportsField form={form} />
      </Body>
      <Footer>
        <FormError form={form} />
        <Button kind="primary" label="Save" busy={form.formState.isSubmitting} onPress={submit} />
      </Footer>
    </SettingsPage>
  );
}
