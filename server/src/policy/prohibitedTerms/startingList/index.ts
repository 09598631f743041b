import { ENGLISH_TERMS } from './english';
import { TURKISH_TERMS } from './turkish';

export const STARTING_TERMS = [...TURKISH_TERMS, ...ENGLISH_TERMS];
