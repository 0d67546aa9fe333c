import { getSystemErrorMap } from 'node:util';

/** "no space left on device", where the code is ENOSPC. */
export const causeOf = ({ errno = 0, message }: NodeJS.ErrnoException): string =>
  getSystemErrorMap().get(errno)?.[1] ?? message;
