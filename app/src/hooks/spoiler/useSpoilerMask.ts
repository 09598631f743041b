import {
  getSpoilerView,
  type Spoiler,
  type SpoilerView,
  type WorkProgress,
} from '@derkenar/contract';
import { useSyncExternalStore } from 'react';
import { useAccount } from '../../context/AccountContext';
import { Subscribable } from '../../services/subscribable';
import { useWorkProgress } from '../reading/useWorkProgress';

export type MarkableKind = 'post' | 'comment' | 'message';

export type MarkableItem = { id: string; spoiler: Spoiler | null } & (
  { authorId: string | null } | { senderId: string | null }
);

export interface SpoilerMask extends SpoilerView {
  progress: WorkProgress | null;
  revealItem: () => void;
}

class RevealedItems extends Subscribable {
  readonly keys = new Set<string>();

  addKey(key: string): void {
    this.keys.add(key);
    this.notifyListeners();
  }
}

// Outside React's state: lists recycle rows, and a reveal applies to every view of its item.
const revealedItems = new RevealedItems();

/** Decides whether `item` is masked for the viewer. A reveal lasts until the process ends. */
export function useSpoilerMask(kind: MarkableKind, item: MarkableItem): SpoilerMask {
  const { accountId } = useAccount();
  const progress = useWorkProgress(item.spoiler?.workId);
  const key = `${accountId}:${kind}:${item.id}`;
  const isRevealed = useSyncExternalStore(revealedItems.subscribe, () =>
    revealedItems.keys.has(key),
  );
  const isOwn = accountId === ('authorId' in item ? item.authorId : item.senderId);
  const view = item.spoiler && getSpoilerView(item.spoiler, progress);
  return {
    isMasked: !!view?.isMasked && !isOwn && !isRevealed,
    page: view?.page ?? null,
    progress,
    revealItem: () => revealedItems.addKey(key),
  };
}
