import { profileInputSchema, type CurrentUser, type ProfileInput } from '@derkenar/contract';
import { useRef } from 'react';
import { z } from 'zod';
import { useSession } from '../../context/SessionContext';
import { ApiError } from '../../services/api/errors';
import type { LocalPhoto } from '../../services/photos/preparePhoto';
import { useSchemaForm, type SchemaForm } from '../forms/useSchemaForm';
import { usePhotoUpload } from '../photos/usePhotoUpload';

const schema = profileInputSchema.extend({ avatar: z.custom<ProfileFormValues['avatar']>() });

export interface ProfileFormValues {
  /** A newly picked photo, the saved one, or none. */
  avatar: LocalPhoto | { uri: string; isSaved: true } | null;
  displayName: string;
  handle: string;
  bio: string;
  city: string;
  ageBand: string;
  acceptsRules: boolean;
}

/** The form that creates a profile, when `user` is null, or changes it. */
export function useProfileForm(
  user: CurrentUser | null,
  saveProfile: (profile: ProfileInput) => Promise<void>,
): SchemaForm<ProfileFormValues> {
  const { apiClient } = useSession();
  const { uploadPhoto } = usePhotoUpload(apiClient);
  const uploadRef = useRef<{ uri: string; mediaId: string }>(null);

  async function uploadAvatar(photo: LocalPhoto): Promise<string> {
    if (uploadRef.current?.uri !== photo.uri) {
      uploadRef.current = { uri: photo.uri, mediaId: (await uploadPhoto(photo)).id };
    }
    return uploadRef.current.mediaId;
  }

  return useSchemaForm<ProfileFormValues, z.output<typeof schema>>({
    schema,
    initialValues: {
      avatar: user?.avatarUrl ? { uri: user.avatarUrl, isSaved: true } : null,
      displayName: user?.displayName ?? '',
      handle: user?.handle ?? '',
      bio: user?.bio ?? '',
      city: user?.city ?? '',
      ageBand: user?.ageBand ?? '',
      acceptsRules: user !== null,
    },
    fieldsByErrorCode: { handle_taken: 'handle' },
    onSubmit: async ({ avatar, ...body }) => {
      if (avatar && !('isSaved' in avatar)) body.avatarMediaId = await uploadAvatar(avatar);
      if (!avatar && user?.avatarUrl) body.avatarMediaId = null;
      await saveProfile(body).catch((error: unknown) => {
        // A photo is attached once, and a request whose reply was lost may have attached this one.
        if (!(error instanceof ApiError && error.code === 'handle_taken')) uploadRef.current = null;
        throw error;
      });
    },
  });
}
