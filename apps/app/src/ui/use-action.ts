import { useMutation } from '@tanstack/react-query';
import { toastError } from './toast';

export interface Action<Input = void> {
  run(input: Input): void;
  busy: boolean;
}

/** Work that a button starts. A failure is always shown. */
export function useAction<Input = void>(work: (input: Input) => Promise<unknown>): Action<Input> {
  const { mutate, isPending } = useMutation({ mutationFn: work, onError: toastError });
  return { run: (input) => mutate(input), busy: isPending };
}
