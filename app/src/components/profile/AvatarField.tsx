import type { ReactElement } from 'react';
import type { ProfileFormValues } from '../../hooks/auth/useProfileForm';
import { Avatar } from '../ui/Avatar';

interface AvatarFieldProps {
  name: string;
  value: ProfileFormValues['avatar'];
  onChange: (avatar: ProfileFormValues['avatar']) => void;
}

export function AvatarField({ name, value }: AvatarFieldProps): ReactElement {
  return <Avatar name={name} size={72} source={value} />;
}
