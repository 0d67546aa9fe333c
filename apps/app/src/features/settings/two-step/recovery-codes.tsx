import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { saveFile } from '@/platform/files';
import { Button } from '@/ui/button';
import { Column, Row, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { themed } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { RADIUS, SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { MONOSPACE } from './monospace';

export function RecoveryCodes({ codes, onDone }: { codes: string[]; onDone(): void }): ReactNode {
  const styles = useStyles();
  const text = `Fieldday recovery codes. Each works once.\n\n${codes.join('\n')}\n`;
  const copy = useAction(async () =>
    toast((await setStringAsync(text)) ? 'Codes copied.' : "The codes couldn't be copied."),
  );
  const save = useAction(() =>
    saveFile('fieldday-recovery-codes.txt', new Blob([text], { type: 'text/plain' })),
  );
  return (
    <>
      <Notice tone="good" text="Two-step sign-in is on." />
      <Section title="Save your recovery codes">
        <Text>
          If you lose your phone, each of these gets you in once. They are shown only now, so keep them
          somewhere other than that phone.
        </Text>
        <Column gap="xs" style={styles.codes}>
          {codes.map((code) => (
            <Text key={code} selectable style={MONOSPACE}>
              {code}
            </Text>
          ))}
        </Column>
        <Row>
          <Button icon="content-copy" label="Copy" onPress={copy.run} style={{ flex: 1 }} />
          <Button icon="download" label="Save file" onPress={save.run} style={{ flex: 1 }} />
        </Row>
      </Section>
      <Button kind="primary" label="I have saved them" onPress={onDone} />
    </>
  );
}

const useStyles = themed((colors) => ({
  codes: {
    alignItems: 'center',
    padding: SPACE.l,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
}));
