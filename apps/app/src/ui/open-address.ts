import { createContext } from 'react';

/** Opens a screen by its address, on top of the current one. The shell provides it. */
export const OpenAddress = createContext<(path: string) => void>(() => {});
