import { useEffect, useState } from 'react';
import { useDiscardGuard } from './useDiscardGuard';

/** Guards a dirty form. The returned function lifts the guard and then calls `navigate`. */
export function useFormExit(isDirty: boolean): (navigate: () => void) => void {
  const [exit, setExit] = useState<{ navigate: () => void }>();
  useDiscardGuard(isDirty && !exit);
  useEffect(() => {
    exit?.navigate();
  }, [exit]);
  return navigate => setExit({ navigate });
}
