import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { addDays } from '../../utils/dates';

function getStartOfToday(): number {
  return new Date().setHours(0, 0, 0, 0);
}

function subscribeToDayChange(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(checkDay, addDays(getStartOfToday(), 1).getTime() - Date.now());
  }
  function checkDay(): void {
    scheduleTimer();
    listener();
  }
  scheduleTimer();
  // Timers do not run while the app is suspended.
  const unsubscribe = focusManager.subscribe(checkDay);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Returns the start of the local day in epoch milliseconds, and renders again when it changes. */
export function useToday(): number {
  return useSyncExternalStore(subscribeToDayChange, getStartOfToday);
}
