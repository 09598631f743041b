import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { TextInput, type TextInputProps } from '../ui/TextInput';

// A native multiline input grows by default; a browser's textarea needs this.
const CONTENT_SIZING = Platform.select<object>({ web: { fieldSizing: 'content' } });

/** A multiline input whose height follows its text. */
export function GrowingTextInput({ style, ...props }: TextInputProps): ReactElement {
  return <TextInput multiline style={[CONTENT_SIZING, style]} {...props} />;
}
