import { noop } from 'es-toolkit';
import { createContext } from 'react';
import type { View } from 'react-native';

/** Reports the frame of the focused field, or null, to the `FieldScrollView` around it. */
export const FocusedFieldContext =
  createContext<(field: View | null) => void>(noop);
