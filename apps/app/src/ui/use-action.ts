import { useMutation } from '@tanstack/react-query';
import { ask } from './ask';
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

/** Work that destroys something, and so asks first. */
export function useDeletion(
  title: string,
  text: string,
  work: () => Promise<unknown>,
  yes = 'Yes, delete it',
): Action {
  return useAction(async () => (await ask({ title, text, answers: { yes } })) && work());
}
