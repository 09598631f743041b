import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FontScaleLimitContext } from '../../context/FontScaleLimitContext';
import { createStyles } from '../../hooks/ui/createStyles';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface ScreenHeaderProps {
  title: string;
  /** Adds a back button before the title. */
  onBack?: () => void;
  /** Selects the modal form: "Vazgeç", a centred title and a bottom border. */
  onCancel?: () => void;
  /** Buttons on the right. */
  actions?: ReactNode;
}

/** The top bar of a tab (title only), a pushed screen (`onBack`) or a modal (`onCancel`). */
export function ScreenHeader({
  title,
  onBack,
  onCancel,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>
      <View style={[styles.bar, onCancel && styles.modalBar]}>
        {onBack && (
          <IconButton
            icon={ArrowLeft}
            variant="outlined"
            label={t('common.back')}
            onPress={() => onBack()}
          />
        )}
        {onCancel && (
          <View style={styles.modalSide}>
            <Button variant="plain" label={t('common.cancel')} onPress={() => onCancel()} />
          </View>
        )}
        <Text
          role="heading"
          variant={onCancel ? 'heading' : 'title'}
          align={onCancel ? 'center' : 'left'}
          numberOfLines={1}

          style={styles.title}
        >
          {title}
        </Text>
        <View style={[styles.actions, onCancel && styles.modalSide]}>{actions}</View>
      </View>
    </FontScaleLimitContext>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingHorizontal: spacing.md,
  },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  modalBar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  modalSide: { flexDirection: 'row', minWidth: 72 },
}));
