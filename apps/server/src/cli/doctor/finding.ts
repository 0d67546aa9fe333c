import { within } from '../../platform/within';

export const PATIENCE_MS = 15_000;

export interface Finding {
  /** A `problem` stops the server or a service that the settings ask for. */
  level: 'ok' | 'off' | 'warning' | 'problem';
  text: string;
}

export type Check = [subject: string, run: () => Promise<Finding>];

const finding =
  (level: Finding['level']) =>
  (text: string): Finding => ({ level, text });

export const ok = finding('ok');
export const off = finding('off');
export const warning = finding('warning');
export const problem = finding('problem');

/** `fetch` keeps the reason in `cause`, and an error for several addresses has only a code. */
export function reasonOf(error: NodeJS.ErrnoException): string {
  return error.cause instanceof Error ? reasonOf(error.cause) : error.message || String(error.code);
}

export function runChecks(checks: Check[]): Promise<(Finding & { subject: string })[]> {
  return Promise.all(
    checks.map(async ([subject, run]) => ({
      subject,
      ...(await within(PATIENCE_MS, run()).catch((error: Error) => problem(reasonOf(error)))),
    })),
  );
}
