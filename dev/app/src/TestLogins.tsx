import { Button } from '@derkenar/app/src/components/ui/Button';
import { Text } from '@derkenar/app/src/components/ui/Text';
import { usePreferences } from '@derkenar/app/src/context/PreferencesContext';
import { useSession } from '@derkenar/app/src/context/SessionContext';
import { createStyles } from '@derkenar/app/src/hooks/ui/createStyles';
import type { SignInResult } from '@derkenar/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

const LABELS = {
  tr: { title: 'Deneme hesapları', inbox: 'Gelen kutusunu aç' },
  en: { title: 'Test logins', inbox: 'Open the mail inbox' },
};

interface TestLogin {
  email: string;
  displayName: string;
}

async function fetchJson<Result>(url: string, body?: object): Promise<Result> {
  const response = await fetch(
    url,
    body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) throw new Error(`${url} answered with status ${response.status}`);
  return (await response.json()) as Result;
}

/** One-tap sign-in as a seeded reader, and a link to the mailed codes. */
export function TestLogins({ devToolsUrl }: { devToolsUrl: string }): ReactElement {
  const styles = useStyles();
  const labels = LABELS[usePreferences().locale];
  const { signIn } = useSession();
  const loginsUrl = new URL('/test-logins', devToolsUrl).href;
  const loginsQuery = useQuery({
    queryKey: [loginsUrl],
    queryFn: () => fetchJson<TestLogin[]>(loginsUrl),
  });
  const signInMutation = useMutation({
    mutationFn: async (email: string) =>
      signIn(await fetchJson<SignInResult>(`${loginsUrl}/sign-in`, { email })),
  });
  const error = signInMutation.error ?? loginsQuery.error;

  return (
    <View style={styles.panel}>
      <Text role="heading" variant="captionStrong" tone="secondary">
        {labels.title}
      </Text>
      <View style={styles.logins}>
        {loginsQuery.data?.map(({ email, displayName }) => (
          <Button
            key={email}
            label={displayName}
            variant="tonal"
            size="small"
            disabled={signInMutation.isPending}
            onPress={() => signInMutation.mutate(email)}
          />
        ))}
      </View>
      {error && <Text tone="error">{error.message}</Text>}
      <Button
        label={labels.inbox}
        variant="link"
        size="small"
        onPress={() => void Linking.openURL(devToolsUrl)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  panel: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    borderRadius: radii.md,
  },
  logins: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
}));
