import { buildRouteUrl, shelfImportRoutes, type ShelfImport } from '@derkenar/contract';
import axios, { isAxiosError } from 'axios';
import { z } from 'zod';
import { useSession } from '../../context/SessionContext';
import type { UploadFile } from '../../services/api/client';
import { convertAxiosError } from '../../services/api/errors';

const UPLOAD_TIMEOUT_MS = 120_000;

export type ShelfFileEncoding = z.output<typeof shelfImportRoutes.createImport.query>['encoding'];

/** Returns a function that starts an import. It rejects with an `ApiError`. */
export function useUploadShelfFile(): (
  file: UploadFile,
  encoding: ShelfFileEncoding,
) => Promise<ShelfImport> {
  const { apiClient, apiUrl } = useSession();
  const route = shelfImportRoutes.createImport;
  return async (file, encoding) => {
    const url = apiUrl.replace(/\/+$/, '') + buildRouteUrl(route, { query: { encoding } });
    const body = new FormData();
    body.append('file', file as Blob);
    const headers = { ...apiClient.getAuthHeaders(url), 'Accept-Language': apiClient.getLocale() };
    const { data } = await axios
      .postForm<unknown>(url, body, { headers, timeout: UPLOAD_TIMEOUT_MS })
      .catch((error: unknown) => {
        throw isAxiosError(error) ? convertAxiosError(error) : error;
      });
    return route.response.parse(data);
  };
}
