import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { useSession } from '@/data/session';
import { exclusively } from '@/platform/locks';
import { type Fix, type Tracker, tracker } from '@/platform/tracker';
import { isPaused, paused, type Recording, resumed, usable } from './recording';
import { lastOwner, readStored, removeStored, storeFixes, storeRecording } from './storage';

interface Recorder {
  /** Whose stored recording has been looked for. */
  owner?: string | undefined;
  recording?: Recording | undefined;
  fixes: Fix[];
  /** The latest fix, even if it was too vague to keep. */
  signal?: Fix | undefined;
  /** It was running when the app was closed, and nothing has been heard of it since. */
  isAdrift?: boolean;
  wasInterrupted?: boolean;
}

/** Without a fix for this long after a restart, the app was dead and not just relaunched. */
const RESTART_GAP_MS = 30_000;

export const useRecorder = create<Recorder>(() => ({ fixes: [] }));

const inTurn = <Result>(work: (state: Recorder) => Promise<Result>): Promise<Result> =>
  exclusively('recording', () => work(useRecorder.getState()));

const lastSign = ({ recording, fixes }: Recorder): number =>
  Math.max(fixes.at(-1)?.time ?? 0, recording?.spans.at(-1)?.from ?? 0);

async function keep(recording: Recording, more: Partial<Recorder> = {}): Promise<void> {
  await storeRecording(recording);
  useRecorder.setState({ recording, isAdrift: false, wasInterrupted: false, ...more });
}

function loadRecording(owner: string): Promise<void> {
  return inTurn(async (state) => {
    if (state.owner === owner) return;
    const stored = await readStored(owner);
    const isAdrift = stored?.recording.usesGps && !isPaused(stored.recording);
    useRecorder.setState({ owner, fixes: [], ...stored, isAdrift }, true);
  });
}

/**
 * Goes on with a recording that a restart of the app has barely broken. Any other that lost its GPS is paused at
 * the last moment that is known of it.
 */
export function recover(): Promise<void> {
  return inTurn(async (state) => {
    const { recording, isAdrift } = state;
    if (!recording?.usesGps || isPaused(recording)) return;
    const wasDead = isAdrift && Date.now() - lastSign(state) > RESTART_GAP_MS;
    const canGoOn = !wasDead && (await tracker.isRunning());
    if (canGoOn && (await tracker.start().catch(() => undefined)) === 'started') return;
    await keep(paused(recording, lastSign(state)), { wasInterrupted: true });
    await tracker.stop();
  });
}

/** For whenever the app comes to the front. A browser only looks, since another of its tabs may be recording. */
export async function attendToRecording(owner: string): Promise<void> {
  await loadRecording(owner);
  if (tracker.worksLocked) await recover();
}

async function receive(batch: Fix[]): Promise<void> {
  const owner = useRecorder.getState().owner ?? (await lastOwner());
  if (owner) await loadRecording(owner);
  await inTurn(async (state) => {
    let { recording } = state;
    // Updates outlive the app, so a start that was never stored would drain the battery for good.
    if (!recording) return tracker.stop();
    const fresh = usable(recording, batch, state.fixes.at(-1)?.time);
    const [first] = fresh;
    if (first && state.isAdrift) {
      if (first.time - lastSign(state) > RESTART_GAP_MS)
        recording = resumed(paused(recording, lastSign(state)), first.time);
      await keep(recording);
    }
    const fixes = first ? state.fixes.concat(fresh) : state.fixes;
    useRecorder.setState({ fixes, signal: batch.at(-1) });
    if (first) await storeFixes(recording.userId, fixes, state.fixes.length);
  });
}

tracker.onFixes(receive);

export type StartOutcome = Awaited<ReturnType<Tracker['start']>>;

export function startRecording(
  choice: Pick<Recording, 'sport' | 'usesGps' | 'sessionId'>,
): Promise<StartOutcome> {
  const asked = Date.now();
  return inTurn(async ({ owner: userId, recording }) => {
    if (!userId || recording) return 'started';
    const outcome = choice.usesGps ? await tracker.start() : 'started';
    if (outcome !== 'started') return outcome;
    await removeStored(userId);
    // The first fix is taken as the tracker starts, but the time spent at a permission prompt is no training.
    await keep(
      { ...choice, id: randomUUID(), userId, spans: [{ from: Math.max(asked, Date.now() - 4000) }] },
      { fixes: [], signal: undefined },
    );
    return outcome;
  });
}

/** GPS stays on, so that a phone keeps the app alive and resuming finds a fix at once. */
export function pauseRecording(): Promise<void> {
  const at = Date.now();
  return inTurn(async ({ recording }) => recording && keep(paused(recording, at)));
}

export function resumeRecording(): Promise<StartOutcome> {
  const at = Date.now();
  return inTurn(async ({ recording }) => {
    const outcome = recording?.usesGps ? await tracker.start() : 'started';
    if (recording && outcome === 'started') await keep(resumed(recording, at));
    return outcome;
  });
}

export async function stopRecording(): Promise<void> {
  await pauseRecording();
  await tracker.stop();
}

export function discardRecording(): Promise<void> {
  return inTurn(async ({ owner }) => {
    await tracker.stop();
    if (owner) await removeStored(owner);
    useRecorder.setState({ owner, fixes: [] }, true);
  });
}

// Nobody is followed after signing out. What they recorded waits for them.
useSession.subscribe(({ session }, before) => {
  if (before.session && session?.userId !== before.session.userId) void stopRecording();
});
