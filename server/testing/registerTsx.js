// On Node 20, `--import tsx` registers its loader only in the main thread.
import { register } from 'tsx/esm/api';

register();
