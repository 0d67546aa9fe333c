import { ApiError, contract, ROSTER_LIMITS, type RosterChoices, type RosterReport } from '@fieldday/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { postFile } from '@/data/upload';
import { refreshClubs } from '@/features/clubs';
import { type Document, pickDocuments } from '@/platform/documents';
import { type Action, useAction } from '@/ui/use-action';

interface Attempt {
  step: 'preview' | 'import';
  file: Document;
  choices: RosterChoices;
}

export interface Shown extends Attempt {
  report: RosterReport;
}

export interface RosterFile {
  /** The last answer, with the file and choices that it is about. */
  shown: Shown | undefined;
  /** Those of a preview that is on its way, so that quick corrections add up. */
  choices: RosterChoices;
  busy: boolean;
  error: unknown;
  pick: Action;
  choose(choices: RosterChoices): void;
  confirm(): void;
}

/** The file stays on the device and is sent with each step, so neither side keeps a copy of a preview. */
export function useRosterFile(id: string): RosterFile {
  const [shown, setShown] = useState<Shown>();
  const { mutate, variables, isPending, error } = useMutation({
    async mutationFn({ step, file, choices }: Attempt) {
      const { megabytes } = ROSTER_LIMITS;
      if ((file.size ?? 0) > megabytes * 1024 * 1024)
        throw new ApiError(413, 'too_large', `A roster file can be at most ${megabytes} MB.`);
      const report = await postFile(contract.rosterFiles[step], { params: { id }, query: choices }, file);
      if (step === 'import') void refreshClubs();
      return report;
    },
  });
  const send = (attempt: Attempt): void =>
    mutate(attempt, { onSuccess: (report) => setShown({ ...attempt, report }) });
  const choices = (isPending ? variables : shown)?.choices ?? {};
  return {
    shown,
    choices,
    busy: isPending,
    error,
    pick: useAction(async () => {
      const [file] = await pickDocuments({ multiple: false });
      if (!file) return;
      setShown(undefined);
      send({ step: 'preview', file, choices: {} });
    }),
    choose: (changed) =>
      shown && send({ step: 'preview', file: shown.file, choices: { ...choices, ...changed } }),
    confirm: () => shown && send({ step: 'import', file: shown.file, choices }),
  };
}
