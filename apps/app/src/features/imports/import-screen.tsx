import { type ArchiveImport, contract, type Sport, sumOf } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useRead } from '@/data/reads';
import { refreshTraining } from '@/data/training';
import { pickDocuments } from '@/platform/documents';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { DurationField, MomentField, SportInput } from '@/ui/form-fields';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { List, ListRow, RowText } from '@/ui/list';
import { ProgressBar } from '@/ui/progress';
import { Footer, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { importFiles, sendUpload, type Upload, useUploads } from './queue';
import { OUTCOMES, ResultRow } from './result-row';
import { Sources } from './sources';
import { Tally } from './tally';

const { imports } = contract;

const { startedAt, durationSec } = contract.activities.create.body.shape;
const dating = imports.file.query.pick({}).extend({ startedAt, durationSec: durationSec.nullish() });

function DateSheet({ upload, onClose }: { upload: Upload; onClose(): void }): ReactNode {
  const form = useFormOf(dating, { startedAt: new Date().toISOString() });
  return (
    <FormSheet
      title="When was it?"
      onClose={onClose}
      form={form}
      action="Import"
      save={async (given) => sendUpload(upload, { ...given, durationSec: given.durationSec ?? undefined })}
    >
      <MomentField form={form} name="startedAt" label="Started" />
      <DurationField
        form={form}
        name="durationSec"
        label="Duration"
        hint="Only used if the file has no times at all."
      />
    </FormSheet>
  );
}

function UploadRow({ upload }: { upload: Upload }): ReactNode {
  const [isDating, setDating] = useState(false);
  const { file, state, share, message, activityId } = upload;
  if (state === 'waiting' || state === 'sending') {
    return (
      <ListRow>
        <Column fill gap="s">
          <Text variant="strong">{file.name}</Text>
          <ProgressBar label={`Sending ${file.name}`} share={share} />
        </Column>
      </ListRow>
    );
  }
  if (state === 'unitless') {
    return (
      <ListRow>
        <RowText title={file.name} text="It doesn't name its units. Which did you use?" />
        <Button label="kg" onPress={() => sendUpload(upload, { units: 'metric' })} />
        <Button label="lb" onPress={() => sendUpload(upload, { units: 'imperial' })} />
      </ListRow>
    );
  }
  if (state !== 'failed' && state !== 'undated')
    return <ResultRow name={file.name} outcome={state} message={message} activityId={activityId} />;
  return (
    <ListRow>
      <RowText title={file.name} text={message} />
      {state === 'failed' ? (
        <Button label="Retry" onPress={() => sendUpload(upload)} />
      ) : (
        <Button label="Set date" onPress={() => setDating(true)} />
      )}
      {isDating && <DateSheet upload={upload} onClose={() => setDating(false)} />}
    </ListRow>
  );
}

function ArchiveRow({
  archive: { id, name, status, error, total, counts },
}: {
  archive: ArchiveImport;
}): ReactNode {
  const navigation = useNavigation();
  const { number } = useFormat();
  const done = sumOf(Object.values(counts), (count) => count);
  const tally = (Object.keys(OUTCOMES) as (keyof typeof OUTCOMES)[])
    .filter((outcome) => counts[outcome] > 0)
    .map((outcome) => `${number(counts[outcome])} ${OUTCOMES[outcome].label.toLowerCase()}`)
    .join(' · ');
  return (
    <ListRow onPress={() => navigation.navigate('ImportResults', { id })}>
      <Column fill gap="s">
        <Row>
          <RowText
            title={name}
            text={
              error ??
              (status === 'running'
                ? `${number(done)} of ${number(total)}. You can leave; it goes on.`
                : tally)
            }
          />
          <Icon name="chevron-right" color="quiet" />
        </Row>
        {status === 'running' && <ProgressBar label={`Importing ${name}`} share={done / total} />}
      </Column>
    </ListRow>
  );
}

const UNNAMED = 'Sport, where a file names none';

const needsAttention = ({ state }: Upload): boolean =>
  ['failed', 'undated', 'unitless', 'refused'].includes(state);

export function ImportScreen(): ReactNode {
  const navigation = useNavigation();
  const uploads = useUploads((state) => state.uploads);
  const archives = useRead(
    imports.list,
    {},
    {
      refetchInterval: ({ state }) =>
        state.data?.items.some(({ status }) => status === 'running') === true && 1000,
    },
  );
  const ended = archives.data?.items.filter(({ status }) => status !== 'running').length;
  useEffect(() => void (ended && refreshTraining()), [ended]);
  const [sport, setSport] = useState<Sport | null>(null);
  const choose = useAction(async () =>
    importFiles(await pickDocuments({ multiple: true }), sport ?? undefined),
  );
  const items = [
    ...uploads.filter(needsAttention),
    ...(archives.data?.items ?? []),
    ...uploads.filter((upload) => !needsAttention(upload)),
  ];
  return (
    <Screen title="Import activities">
      <List<Upload | ArchiveImport>
        reading
        source={{
          items: archives.data || items.length > 0 ? items : undefined,
          error: archives.error,
          reload: archives.refetch,
        }}
        header={
          items.length > 0 ? <Tally uploads={uploads} archives={archives.data?.items ?? []} /> : <Column />
        }
        footer={
          <Column style={{ marginTop: items.length > 0 ? SPACE.s : 0 }}>
            <Sources />
            <Column style={{ padding: SPACE.l }}>
              <Field label={UNNAMED} hint="Many GPX files name no sport. Set this before you choose them.">
                <SportInput label={UNNAMED} none="Other" value={sport} onChange={setSport} />
              </Field>
            </Column>
          </Column>
        }
        row={(item) => ('file' in item ? <UploadRow upload={item} /> : <ArchiveRow archive={item} />)}
        empty={<Column />}
      />
      <Footer>
        <Row wrap>
          {items.length > 0 && (
            <Button
              label="See your log"
              onPress={() =>
                navigation.navigate('Tabs', { screen: 'Activity', params: { view: 'log' } }, { pop: true })
              }
              grow
            />
          )}
          <Button kind="primary" icon="tray-arrow-down" label="Choose files" onPress={choose.run} grow />
        </Row>
      </Footer>
    </Screen>
  );
}
