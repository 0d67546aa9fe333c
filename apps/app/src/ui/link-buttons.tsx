import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Platform, Share } from 'react-native';
import { Button } from './button';
import { Row } from './layout';
import { toast } from './toast';
import { useAction } from './use-action';

const CAN_SHARE = Platform.OS !== 'web' || (typeof navigator !== 'undefined' && 'share' in navigator);

/** Ways to pass an address on. `text` goes before it in a message. */
export function LinkButtons({ url, text }: { url: string; text: string }): ReactNode {
  const copy = useAction(async () =>
    toast((await setStringAsync(url)) ? 'Link copied.' : "The link couldn't be copied."),
  );
  return (
    <Row>
      <Button icon="content-copy" label="Copy link" onPress={copy.run} style={{ flex: 1 }} />
      {CAN_SHARE && (
        <Button
          icon="share-variant"
          label="Share"
          onPress={() => Share.share({ message: `${text} ${url}` }).catch(() => undefined)}
          style={{ flex: 1 }}
        />
      )}
    </Row>
  );
}
