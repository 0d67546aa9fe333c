import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '@/data/account';
import { rememberDestination } from '@/data/destination';
import { Button } from '@/ui/button';
import { Footer } from '@/ui/screen';

/** Under a page that someone reached by a link, to which they return with a profile. */
export function SignUpFooter({ label, backTo }: { label: string; backTo: string }): ReactNode {
  const navigation = useNavigation();
  const signedIn = useMe().data !== undefined;
  function comeBackAfter(screen: 'SignUp' | 'SignIn' | 'Onboarding'): void {
    rememberDestination(backTo);
    navigation.navigate(screen, undefined, { pop: true });
  }
  return (
    <Footer>
      <Button
        kind="primary"
        label={signedIn ? 'Finish your profile' : label}
        onPress={() => comeBackAfter(signedIn ? 'Onboarding' : 'SignUp')}
      />
      {!signedIn && (
        <Button kind="plain" label="I already have an account" onPress={() => comeBackAfter('SignIn')} />
      )}
    </Footer>
  );
}
