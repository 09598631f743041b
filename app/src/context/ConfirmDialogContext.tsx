import {
  createContext,
  use,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ConfirmDialog, type ConfirmOptions } from '../components/ui/ConfirmDialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmDialogContext = createContext<Confirm | null>(null);

/** Renders the dialog that useConfirm opens. */
export function ConfirmDialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>(nextOptions => {
    // A new request replaces an unanswered one, which resolves as cancelled.
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  function handleResult(isConfirmed: boolean): void {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmDialogContext value={confirm}>
      {children}
      {options && <ConfirmDialog {...options} onResult={handleResult} />}
    </ConfirmDialogContext>
  );
}

/** Returns a function that opens a dialog and resolves to whether the reader confirmed. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmDialogContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmDialogProvider ancestor');
  return confirm;
}
