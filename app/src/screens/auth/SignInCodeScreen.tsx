import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField } from '../../components/auth/CodeField';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useCodeResend } from '../../hooks/auth/useCodeResend';
import { useSignInCodeForm } from '../../hooks/auth/useSignInCodeForm';
import type { AuthStackScreenProps } from '../../navigation/types';

export function SignInCodeScreen({
  navigation,
  route,
}: AuthStackScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation();
  const form = useSignInCodeForm(route.params);
  const { remainingSeconds, isResending, resendCode } = useCodeResend(
    route.params,
    navigation.setParams,
  );

  return (
    <FormScreenLayout
      header={<ScreenHeader title={t('auth.code.title')} onBack={navigation.goBack} />}
    >
      <View>
        <Text tone="secondary">{t('auth.code.description', { length: SIGN_IN_CODE_LENGTH })}</Text>
        <Text variant="bodyStrong">{route.params.email}</Text>
      </View>
      <CodeField {...form.getTextFieldProps('code')} />
      <Button
        label={t('auth.code.submit')}
        size="large"
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button
        label={
          remainingSeconds > 0
            ? t('auth.code.resendIn', { seconds: remainingSeconds })
            : t('auth.code.resend')
        }
        variant="tonal"
        disabled={remainingSeconds > 0}
        loading={isResending}
        onPress={resendCode}
      />
      <Text variant="caption" tone="secondary" align="center">
        {t('auth.code.hint', { minutes: SIGN_IN_CODE_TTL_MINUTES })}
      </Text>
    </FormScreenLayout>
  );
}
