import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { LanguageButton } from '../../components/auth/LanguageButton';
import { SocialSignInButtons } from '../../components/auth/SocialSignInButtons';
import { WelcomeHero } from '../../components/auth/WelcomeHero';
import { Screen } from '../../components/layouts/Screen';
import { LegalLinks } from '../../components/legal/LegalLinks';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { Wordmark } from '../../components/ui/Wordmark';
import { useEmailForm } from '../../hooks/auth/useEmailForm';
import { createStyles } from '../../hooks/ui/createStyles';
import type { AuthStackScreenProps } from '../../navigation/types';

/** Keeps the field's error and the submit button above the keyboard. */
const KEYBOARD_CLEARANCE = 130;

type WelcomeScreenProps = AuthStackScreenProps<'Welcome'> & { footer?: ReactNode };

export function WelcomeScreen({ navigation, footer }: WelcomeScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const form = useEmailForm(request => navigation.navigate('SignInCode', request));

  return (
    <Screen edges={['bottom']}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <WelcomeHero />
        <View style={styles.form}>
          <View style={styles.brand}>
            <Wordmark size={50} />
            <Text variant="quote" tone="secondary" align="center">
              {t('auth.welcome.tagline')}
            </Text>
          </View>
          <TextField
            {...form.getTextFieldProps('email')}
            label={t('auth.welcome.email')}
            labelHidden
            placeholder={t('auth.welcome.email')}
            icon={Mail}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={form.submitForm}
          />
          <Button
            label={t('auth.welcome.sendCode')}
            size="large"
            trailingIcon={ArrowRight}
            loading={form.isSubmitting}
            onPress={form.submitForm}
          />
          <SocialSignInButtons />
          {footer}
        </View>
        <View style={styles.notes}>
          <Text variant="caption" tone="secondary" align="center">
            {t('auth.welcome.hint')}
          </Text>
          <LegalLinks />
          <LanguageButton />
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1 },
  form: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
  },
  brand: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: 12 },
  notes: { alignItems: 'center', paddingHorizontal: spacing.md, paddingTop: spacing.md },
}));
