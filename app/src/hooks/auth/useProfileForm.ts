import { profileInputSchema, userRoutes, type CurrentUser } from '@derkenar/contract';
import { useRef } from 'react';
import { z } from 'zod';
import { usePlatform } from '../../context/PlatformContext';
import { useSession } from '../../context/SessionContext';
import { ApiError } from '../../services/api/errors';
import { useSchemaForm, type SchemaForm } from '../forms/useSchemaForm';

const avatarSchema = z.object({ uri: z.string(), isLocal: z.boolean() }).nullable();
const schema = profileInputSchema.extend({ avatar: avatarSchema });

export interface ProfileFormValues {
  avatar: z.infer<typeof avatarSchema>;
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
  onSaved: (user: CurrentUser) => void | Promise<void>,
): SchemaForm<ProfileFormValues> {
  const { apiClient } = useSession();
  const { fileStore } = usePlatform();
  const uploadRef = useRef<{ uri: string; mediaId: string }>(null);

  async function uploadAvatar(uri: string): Promise<string> {
    if (uploadRef.current?.uri !== uri) {
      const photo = await apiClient.uploadPhoto(await fileStore.getUploadFile(uri));
      uploadRef.current = { uri, mediaId: photo.id };
    }
    return uploadRef.current.mediaId;
  }

  return useSchemaForm<ProfileFormValues, z.output<typeof schema>>({
    schema,
    initialValues: {
      avatar: user?.avatarUrl ? { uri: user.avatarUrl, isLocal: false } : null,
      displayName: user?.displayName ?? '',
      handle: user?.handle ?? '',
      bio: user?.bio ?? '',
      city: user?.city ?? '',
      ageBand: user?.ageBand ?? '',
      acceptsRules: user !== null,
    },
    fieldsByErrorCode: { handle_taken: 'handle' },
    onSubmit: async ({ avatar, ...body }) => {
      if (avatar?.isLocal) body.avatarMediaId = await uploadAvatar(avatar.uri);
      if (!avatar && user?.avatarUrl) body.avatarMediaId = null;
      const savedUser = await apiClient
        .call(userRoutes.saveProfile, { body })
        .catch((error: unknown) => {
          // A photo is attached once, and a request whose reply was lost may have attached this one.
          if (!(error instanceof ApiError && error.code === 'handle_taken'))
            uploadRef.current = null;
          throw error;
        });
      await onSaved(savedUser);
    },
  });
}
