import {
  clubInputSchema,
  clubRoutes,
  type BookSummary,
  type Club,
  type ClubDetail,
  type ClubInput,
  type JoinMode,
} from '@derkenar/contract';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { z } from 'zod';
import { useAccount } from '../../context/AccountContext';
import { refreshQueries } from '../../services/cache/cacheUpdate';
import { clubKeys } from '../../services/cache/clubCache';
import type { LocalPhoto } from '../../services/photos/preparePhoto';
import { useFormExit } from '../forms/useFormExit';
import { useSchemaForm, type SchemaForm } from '../forms/useSchemaForm';
import { usePhotoUpload } from '../photos/usePhotoUpload';
import { useCurrentUser } from '../users/useCurrentUser';

const schema = clubInputSchema.extend({
  cover: z.custom<ClubFormValues['cover']>(),
  currentBook: z.custom<BookSummary | null>(),
});

export interface ClubFormValues {
  /** A newly picked photo, the saved one, or none. */
  cover: LocalPhoto | { uri: string; isSaved: true } | null;
  name: string;
  description: string;
  city: string;
  district: string;
  meetsOnline: boolean;
  joinMode: JoinMode;
  joinQuestion: string;
  isListed: boolean;
  currentBook: BookSummary | null;
}

/** The form that creates a club, when `club` is undefined, or edits it. `onSaved` may leave the screen. */
export function useClubForm(
  club: Club | undefined,
  onSaved: (clubId: string) => void,
): SchemaForm<ClubFormValues> {
  const { apiClient, queryClient } = useAccount();
  const { city } = useCurrentUser();
  const { uploadPhoto } = usePhotoUpload(apiClient);
  const idempotencyKeyRef = useRef<string>(null);
  const [initialValues] = useState<ClubFormValues>({
    cover: club?.coverUrl ? { uri: club.coverUrl, isSaved: true } : null,
    name: club?.name ?? '',
    description: club?.description ?? '',
    city: club?.city ?? city,
    district: club?.district ?? '',
    meetsOnline: club?.meetsOnline ?? false,
    joinMode: club?.joinMode ?? 'approval',
    joinQuestion: club?.joinQuestion ?? '',
    isListed: club?.isListed ?? true,
    currentBook: club?.currentBook ?? null,
  });

  function editClub(id: string, body: ClubInput): Promise<ClubDetail> {
    return apiClient.call(clubRoutes.updateClub, { params: { id }, body });
  }

  async function createClub(input: ClubInput): Promise<ClubDetail> {
    const isRetry = idempotencyKeyRef.current !== null;
    idempotencyKeyRef.current ??= randomUUID();
    const body = { ...input, idempotencyKey: idempotencyKeyRef.current };
    const createdClub = await apiClient.call(clubRoutes.createClub, { body });
    // A replayed key returns the club of an earlier attempt, without the edits made since.
    return isRetry ? editClub(createdClub.id, input) : createdClub;
  }

  const form = useSchemaForm<ClubFormValues, z.output<typeof schema>>({
    schema,
    initialValues,
    onSubmit: async ({ cover, currentBook, ...input }) => {
      input.currentBookId = currentBook?.id ?? null;
      if (!cover) input.coverMediaId = null;
      else if (!('isSaved' in cover)) input.coverMediaId = (await uploadPhoto(cover)).id;
      const savedClub = await (club ? editClub(club.id, input) : createClub(input));
      queryClient.setQueryData(clubKeys.detail(savedClub.id), savedClub);
      refreshQueries(queryClient, [clubKeys.joined, clubKeys.lists]);
      exitForm(() => onSaved(savedClub.id));
    },
  });
  const exitForm = useFormExit(form.isDirty);
  return form;
}
