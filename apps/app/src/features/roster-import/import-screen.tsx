import { type Club, contract } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/data/reads';
import { runsIt } from '@/features/clubs';
import { Button } from '@/ui/button';
import { messageOf } from '@/ui/error-message';
import { Row } from '@/ui/layout';
import { counted } from '@/ui/measures';
import { Notice } from '@/ui/notice';
import { Beside, Footer, Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { TabStrip } from '@/ui/tab-strip';
import { useWide } from '@/ui/theme';
import { ColumnsView } from './columns-view';
import { RowsView } from './rows-view';
import { StartView } from './start-view';
import { type RosterFile, type Shown, useRosterFile } from './use-roster-file';

const VIEWS = { rows: 'Preview', columns: 'Columns' };

function Review({ shown, file }: { shown: Shown; file: RosterFile }): ReactNode {
  const wide = useWide();
  const [view, setView] = useState<keyof typeof VIEWS>('rows');
  const rows = <RowsView shown={shown} onChoose={file.choose} />;
  const columns = <ColumnsView report={shown.report} choices={file.choices} onChoose={file.choose} />;
  if (shown.step === 'import') return rows;
  if (wide) return <Beside detail={rows}>{columns}</Beside>;
  return (
    <>
      <TabStrip label="Views of the file" options={VIEWS} value={view} onChange={setView} />
      {view === 'rows' ? rows : columns}
    </>
  );
}

function Actions({
  club,
  file: { shown, busy, pick, confirm },
}: {
  club: Club;
  file: RosterFile;
}): ReactNode {
  const navigation = useNavigation();
  if (!shown)
    return (
      <Button kind="primary" icon="tray-arrow-down" label="Choose a file" busy={busy} onPress={pick.run} />
    );
  const changes = shown.report.counts.added + shown.report.counts.updated;
  const showMembers = (): void => navigation.navigate('Club', { id: club.id, tab: 'members' }, { pop: true });
  return (
    <Row wrap>
      <Button label="Another file" onPress={pick.run} grow />
      {shown.step === 'preview' && changes > 0 ? (
        <Button
          kind="primary"
          label={`Import ${counted(changes, 'member')}`}
          busy={busy}
          onPress={confirm}
          grow
        />
      ) : (
        <Button kind="primary" label="See members" busy={busy} onPress={showMembers} grow />
      )}
    </Row>
  );
}

export function RosterImportScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const query = useRead(contract.clubs.get, { params: { id: params.id } });
  const file = useRosterFile(params.id);
  return (
    <Screen title={file.shown?.file.name ?? 'Import or export'}>
      <Loaded query={query}>
        {(club) =>
          runsIt(club) ? (
            <>
              {file.shown ? <Review shown={file.shown} file={file} /> : <StartView club={club} />}
              {!club.readOnly && (
                <Footer>
                  {file.error ? <Notice tone="danger" text={messageOf(file.error)} /> : null}
                  <Actions club={club} file={file} />
                </Footer>
              )}
            </>
          ) : (
            <Empty
              icon="lock"
              title="For staff"
              text="Ask the club's staff to import or export its roster."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
