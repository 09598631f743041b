import Camera from 'lucide-react-native/icons/camera';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import type { ProfileFormValues } from '../../hooks/auth/useProfileForm';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { createStyles } from '../../hooks/ui/createStyles';
import { PhotoSourceSheet } from '../photo/PhotoSourceSheet';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';

interface AvatarFieldProps {
  name: string;
  value: ProfileFormValues['avatar'];
  onChange: (avatar: ProfileFormValues['avatar']) => void;
}

/** Previews the avatar and picks another. The photo is uploaded when the form is submitted. */
export function AvatarField({ name, value, onChange }: AvatarFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { apiClient } = useSession();
  const picker = usePhotoPicker({ isSquare: true, onPicked: ([photo = null]) => onChange(photo) });
  const source = useMemo(
    () => value && { uri: value.uri, headers: apiClient.getAuthHeaders(value.uri) },
    [apiClient, value],
  );

  return (
    <View style={styles.field}>
      <Avatar name={name} size={72} source={source} />
      <Button
        label={t(value ? 'auth.profile.changePhoto' : 'photos.add')}
        variant="secondary"
        size="small"
        icon={Camera}
        loading={picker.isProcessing}
        onPress={picker.openSheet}
        style={styles.button}
      />
      <PhotoSourceSheet picker={picker} onRemove={value ? () => onChange(null) : undefined} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: { flexShrink: 1 },
}));
