import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Text } from '../ui/Text';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface ChoiceScreenLayoutProps {
  title: string;
  /** Says what to choose. */
  intro: string;
  /** Shows a spinner and ignores presses on `children`. */
  isSaving: boolean;
  children: ReactNode;
}

/** A screen whose list is a choice that the server then applies. */
export function ChoiceScreenLayout({
  title,
  intro,
  isSaving,
  children,
}: ChoiceScreenLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader
        title={title}
        onBack={() => navigation.goBack()}
        actions={
          isSaving && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        }
      />
      <Text tone="secondary" numberOfLines={5} style={styles.intro}>
        {intro}
      </Text>
      <View style={[styles.content, isSaving && styles.savingContent]}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { marginHorizontal: 16, marginBottom: 12 },
  content: { flex: 1 },
  savingContent: { opacity: 0.6, pointerEvents: 'none' },
});
