import { createContext } from 'react';

/** Holds what Enter does in the single-line TextFields below it. */
export const SubmitContext = createContext(undefined);
