import { coverColors } from '../theme/colors';
import { selectByHash } from '@derkenar/contract';

/** Returns the background of the typographic cover or initials avatar for a title or name. */
export function getCoverColor(text: string): string {
  return selectByHash<string>(text, coverColors);
}
