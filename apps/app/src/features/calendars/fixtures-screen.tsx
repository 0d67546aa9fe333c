import { type Club, contract, FIXTURE_LIMITS, type FixtureChoices, type FixtureResult } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/data/reads';
import { postFile } from '@/data/upload';
import { refreshEvents } from '@/features/events';
import { type Document, pickDocuments } from '@/platform/documents';
import { Button } from '@/ui/button';
import { messageOf } from '@/ui/error-message';
import { Field, PickerField } from '@/ui/field';
import { Column } from '@/ui/layout';
import { List } from '@/ui/list';
import { counted } from '@/ui/measures';
import { Notice } from '@/ui/notice';
import { Footer, Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { ChoiceFields } from './fixture-choices';
import { FixtureRow, tally } from './fixture-row';

const { calendars, clubs } = contract;

const isChange = ({ outcome }: FixtureResult): boolean => ['added', 'updated', 'cancelled'].includes(outcome);

function Importer({ club }: { club: Club }): ReactNode {
  const navigation = useNavigation();
  const params = { id: club.id };
  // The same name may be chosen again with new contents.
  const [chosen, setChosen] = useState<{ file: Document; at: number }>();
  const [query, setQuery] = useState<FixtureChoices>({ visibility: 'club' });
  const preview = useQuery({
    queryKey: [calendars.previewFixtures.path, params, query.teamId, chosen?.at],
    queryFn: () => chosen && postFile(calendars.previewFixtures, { params, query }, chosen.file),
    enabled: chosen !== undefined,
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
  });
  const run = useMutation({
    mutationFn: (file: Document) => postFile(calendars.importFixtures, { params, query }, file),
    onSuccess: refreshEvents,
  });
  const choose = useAction(async () => {
    const [file] = await pickDocuments({ multiple: false });
    if (!file) return;
    setChosen({ file, at: Date.now() });
    run.reset();
  });

  const results = chosen && !preview.error ? (run.data ?? preview.data)?.items : [];
  const changes = results?.filter(isChange).length ?? 0;
  const header = (
    <Column gap="l" style={{ padding: SPACE.l }}>
      {run.data ? (
        <Notice tone="good" text={`Imported: ${tally(run.data.items)}.`} />
      ) : (
        <>
          <Field
            label="File"
            hint={`An .ics file of up to ${FIXTURE_LIMITS.megabytes} MB and ${FIXTURE_LIMITS.fixtures} coming fixtures.`}
            error={preview.error ? messageOf(preview.error) : undefined}
          >
            <PickerField
              label="File"
              icon="file-document-outline"
              placeholder="None chosen"
              value={chosen?.file.name}
              invalid={preview.isError}
              onPress={choose.run}
            />
          </Field>
          <ChoiceFields club={club} value={query} onChange={setQuery} />
          {results?.length ? (
            <Notice
              text={`Preview: ${tally(results)}. ${changes > 0 ? 'Nothing is saved yet.' : 'There is nothing to import.'}`}
            />
          ) : null}
        </>
      )}
    </Column>
  );

  return (
    <>
      <List
        reading
        header={header}
        source={{
          items: results?.map((result, index) => ({ id: String(index), result })),
          error: undefined,
          reload: async () => chosen && !run.data && preview.refetch(),
        }}
        row={({ result }) => <FixtureRow result={result} />}
        empty={
          <Empty
            icon="calendar-import"
            title="A season in one go"
            text="Download the calendar file from your league's site. Import it again whenever it changes: moved and cancelled fixtures follow, and members get one notice."
          />
        }
      />
      <Footer>
        {run.error && <Notice tone="danger" text={messageOf(run.error)} />}
        {run.data ? (
          <>
            <Button
              kind="primary"
              label="Open the calendar"
              onPress={() => navigation.navigate('Club', { ...params, tab: 'calendar' }, { pop: true })}
            />
            <Button kind="plain" label="Import another file" onPress={choose.run} />
          </>
        ) : chosen && changes > 0 ? (
          <Button
            kind="primary"
            label={`Import ${counted(changes, 'fixture')}`}
            busy={run.isPending}
            onPress={() => run.mutate(chosen.file)}
          />
        ) : (
          <Button
            kind="primary"
            icon="tray-arrow-up"
            label="Choose a file"
            busy={preview.isFetching}
            onPress={choose.run}
          />
        )}
      </Footer>
    </>
  );
}

function Guarded({ club }: { club: Club }): ReactNode {
  if (club.myRole !== 'owner' && club.myRole !== 'staff')
    return <Empty icon="lock" title="For the club's staff" text="Ask one of them to import the fixtures." />;
  if (club.readOnly)
    return (
      <Empty
        icon="lock"
        title="The Club plan has ended"
        text="Nothing is lost. Importing works again once the owner renews it."
      />
    );
  return <Importer club={club} />;
}

export function FixturesScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <Screen title="Import fixtures">
      <Loaded query={useRead(clubs.get, { params: { id: params.id } })}>
        {(club) => <Guarded club={club} />}
      </Loaded>
    </Screen>
  );
}
