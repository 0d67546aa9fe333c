import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { CAN_SHARE, share } from '@/platform/sharing';
import { Button } from './button';
import { Row } from './layout';
import { toast } from './toast';
import { useAction } from './use-action';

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
          onPress={() => share({ message: `${text} ${url}` })}
          style={{ flex: 1 }}
        />
      )}
    </Row>
  );
}
