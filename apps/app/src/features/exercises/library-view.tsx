import { contract, type Exercise, type RowsImported } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { refreshed } from '@/data/reads';
import { useSession } from '@/data/session';
import { postFile } from '@/data/upload';
import { pickDocuments } from '@/platform/documents';
import { Button } from '@/ui/button';
import { ImportReport } from '@/ui/import-report';
import { Column, Row } from '@/ui/layout';
import { Footer } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { READING } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { ExerciseForm } from './exercise-form';
import { ExerciseList, ExerciseSheet } from './exercise-list';

const { library } = contract;

export function LibraryView(): ReactNode {
  const userId = useSession(({ session }) => session?.userId);
  const [open, setOpen] = useState<{ exercise?: Exercise }>();
  const [report, setReport] = useState<RowsImported>();
  const importFile = useAction(async () => {
    const [file] = await pickDocuments({ multiple: false });
    if (!file) return;
    setReport(await postFile(library.importExercises, {}, file));
    await refreshed(library.exercises);
  });
  const close = (): void => setOpen(undefined);
  const { exercise } = open ?? {};
  return (
    <>
      <Column fill style={READING}>
        <ExerciseList onPick={(picked) => setOpen({ exercise: picked })} />
      </Column>
      <Footer>
        <Row wrap>
          <Button label="Import CSV or JSON" busy={importFile.busy} onPress={importFile.run} grow />
          <Button kind="primary" label="New exercise" onPress={() => setOpen({})} grow />
        </Row>
      </Footer>
      {open &&
        (exercise && exercise.ownerId !== userId ? (
          <ExerciseSheet {...exercise} onClose={close} />
        ) : (
          <ExerciseForm exercise={exercise} onClose={close} />
        ))}
      {report && (
        <Sheet title="Imported" onClose={() => setReport(undefined)}>
          <ImportReport report={report} noun="exercise" />
        </Sheet>
      )}
    </>
  );
}
