import { createContext } from 'react';

/** False while an Android modal opens: an input that is focused then gets no keyboard. */
export const AutoFocusContext = createContext(true);
