import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { useAccount } from '../../context/AccountContext';
import type { Outbox } from '../../services/outbox/outbox';
import { isEntryOf, type OperationKind, type PayloadOf } from '../../services/outbox/registry';

export interface DraftState {
  entryId: string;
  /** The server's message if it refused the draft; null while the draft waits or is being sent. */
  errorMessage: string | null;
}

type Draft<Kind extends OperationKind> = DraftState & {
  createdAt: string;
  payload: PayloadOf<Kind>;
};

function createDraftSelector<Kind extends OperationKind>(
  outbox: Outbox,
  kind: Kind,
): () => Draft<Kind>[] {
  let drafts: Draft<Kind>[] = [];
  return () => {
    const nextDrafts = outbox
      .getEntries()
      .filter(entry => entry.status !== 'cancelled')
      .filter(entry => isEntryOf(entry, kind))
      .map(({ id, errorMessage, createdAt, payload }) => ({
        entryId: id,
        errorMessage,
        createdAt,
        payload,
      }));
    drafts = replaceEqualDeep(drafts, nextDrafts);
    return drafts;
  };
}

/** Returns the queued and refused entries of `kind`, oldest first. Other entries cause no render. */
export function useDrafts<Kind extends OperationKind>(kind: Kind): Draft<Kind>[] {
  const { outbox } = useAccount();
  const getDrafts = useMemo(() => createDraftSelector(outbox, kind), [outbox, kind]);
  return useSyncExternalStore(outbox.subscribe, getDrafts);
}
