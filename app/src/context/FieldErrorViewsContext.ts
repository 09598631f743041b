import { createContext } from 'react';
import type { View } from 'react-native';

/** The mounted FieldErrors of the enclosing form's scrolling content. */
export const FieldErrorViewsContext = createContext<Set<View> | null>(null);
