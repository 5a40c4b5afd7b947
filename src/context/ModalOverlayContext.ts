import { createContext, type ReactNode } from 'react';

/** Content that every modal renders above itself, because a native modal covers the root view. */
export const ModalOverlayContext = createContext<ReactNode>(null);
