import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSocialSignIn } from '../../hooks/auth/useSocialSignIn';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';

/** A button for each identity provider that the server's operator configured. */
export function SocialSignInButtons(): ReactElement | null {
  const { t } = useTranslation();
  const { providers, pendingProviderId, startSignIn } = useSocialSignIn();
  if (providers.length === 0) return null;
  return (
    <>
      <Divider label={t('auth.welcome.or')} />
      {providers.map(({ id, name }) => (
        <Button
          key={id}
          label={t('auth.welcome.continueWith', { provider: name })}
          variant="secondary"
          size="large"
          loading={id === pendingProviderId}
          disabled={pendingProviderId !== undefined}
          onPress={() => startSignIn(id)}
        />
      ))}
    </>
  );
}
