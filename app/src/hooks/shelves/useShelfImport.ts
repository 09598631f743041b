import {
  getErrorMessage,
  MAX_SHELF_FILE_BYTES,
  shelfImportRoutes,
  type ShelfImport,
  type ShelfMapping,
} from '@derkenar/contract';
import { skipToken, useMutation, useQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { useAccount } from '../../context/AccountContext';
import { usePlatform } from '../../context/PlatformContext';
import type { UploadFile } from '../../services/api/client';
import { type PickedDocument } from '../../services/platform/documentPicker';
import { useRefreshCatalog } from '../books/useCatalogModeration';
import { useErrorToast } from '../network/useErrorToast';
import { useToast } from '../ui/useToast';

const POLL_INTERVAL_MS = 700;
const ACTIVE_ID_KEY = ['shelfImports', 'activeId'];

const getImportKey = (id: string | null | undefined): QueryKey => ['shelfImports', 'detail', id];

type ShelfFileEncoding = z.output<typeof shelfImportRoutes.createImport.query>['encoding'];

export interface ShelfImportFlow {
  /** Undefined until a file is uploaded. */
  shelfImport: ShelfImport | undefined;
  isUploading: boolean;
  isConfirming: boolean;
  pickFile: () => void;
  /** Uploads the picked file again. Undefined when the app no longer has it. */
  retryWithEncoding: ((encoding: ShelfFileEncoding) => void) | undefined;
  confirmImport: (customShelves: ShelfMapping) => void;
}

/** Uploads, polls and confirms an import. One that is unfinished resumes when the screen reopens. */
export function useShelfImport(): ShelfImportFlow {
  const { apiClient, queryClient } = useAccount();
  const platform = usePlatform();
  const { showError } = useToast();
  const onError = useErrorToast();
  const refreshCatalog = useRefreshCatalog();
  const [pickedDocument, setPickedDocument] = useState<PickedDocument>();
  const { data: id } = useQuery<string | null>({ queryKey: ACTIVE_ID_KEY, queryFn: skipToken });
  const { data: shelfImport } = useQuery<ShelfImport>({
    queryKey: getImportKey(id),
    queryFn: id
      ? ({ signal }) => apiClient.call(shelfImportRoutes.getImport, { params: { id } }, { signal })
      : skipToken,
    refetchInterval: ({ state: { data } }) =>
      (data?.status === 'parsing' || data?.status === 'running') && POLL_INTERVAL_MS,
    meta: { persistence: 'none' },
  });
  const status = shelfImport?.status;

  function onSuccess(result: ShelfImport): void {
    queryClient.setQueryData(getImportKey(result.id), result);
    queryClient.setQueryData(ACTIVE_ID_KEY, result.id);
  }

  const upload = useMutation({
    mutationFn: ([file, encoding]: [UploadFile, ShelfFileEncoding]) =>
      apiClient.upload(shelfImportRoutes.createImport, file, { query: { encoding } }),
    onSuccess,
    onError,
  });
  const confirmation = useMutation({
    mutationFn: (customShelves: ShelfMapping) =>
      apiClient.call(shelfImportRoutes.confirmImport, {
        params: { id: id ?? '' },
        body: { customShelves },
      }),
    onSuccess,
    onError,
  });

  useEffect(() => pickedDocument?.deleteCopy, [pickedDocument]);

  useEffect(() => {
    if (status !== 'completed' && status !== 'failed') return undefined;
    refreshCatalog();
    // A result is shown once.
    return () =>
      void queryClient.setQueryData<string | null>(ACTIVE_ID_KEY, activeId =>
        activeId === id ? null : activeId,
      );
  }, [id, queryClient, refreshCatalog, status]);

  async function pickFile(): Promise<void> {
    const result = await platform.documentPicker.pickDocument();
    if (!result) return;
    if (result.byteCount > MAX_SHELF_FILE_BYTES) {
      result.deleteCopy();
      return showError(getErrorMessage('shelf_file_too_large', apiClient.getLocale()));
    }
    setPickedDocument(result);
    upload.mutate([result.file, 'utf-8']);
  }

  return {
    shelfImport,
    isUploading: upload.isPending,
    isConfirming: confirmation.isPending,
    pickFile: () => void pickFile().catch(onError),
    retryWithEncoding:
      pickedDocument && (encoding => upload.mutate([pickedDocument.file, encoding])),
    confirmImport: confirmation.mutate,
  };
}
