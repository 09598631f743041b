import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/ui/createStyles';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetHandle } from './SheetHandle';
import { Text } from './Text';

const ANIMATION_CONFIG = { duration: 220 };
const MAX_WIDTH = 480;

export interface SheetProps {
  visible: boolean;
  /** Must set `visible` to false. Called for the close button, backdrop, drag, back and Escape. */
  onClose: () => void;
  title: string;
  /** Fills the screen, for children with their own list; otherwise it fits, pads and scrolls them. */
  fullHeight?: boolean;
  /** The share of the available height that a `fullHeight` sheet fills. */
  heightPercent?: number;
  /** Adds a back button before the title. */
  onBack?: () => void;
  children: ReactNode;
}

/** A modal bottom sheet that stays above the keyboard; its children mount only while it is open. */
export function Sheet({
  visible,
  onClose,
  title,
  fullHeight = false,
  heightPercent = 100,
  onBack,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [containerWidth, setContainerWidth] = useState(0);
  const sideMargin = Math.max(containerWidth - MAX_WIDTH, 0) / 2;
  const snapPoints = useMemo(() => [`${heightPercent}%`], [heightPercent]);
  const sheetRef = useRef<BottomSheet>(null);
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return undefined;
    if (visible) {
      sheetRef.current?.expand();
      return undefined;
    }
    sheetRef.current?.close();
    // Unmount on a timer: BottomSheet ignores close() before its first layout.
    const timeoutId = setTimeout(() => setIsMounted(false), ANIMATION_CONFIG.duration);
    return () => clearTimeout(timeoutId);
  }, [visible, isMounted]);

  if (!isMounted) return null;

  // The content needs it too: in a browser, BottomSheet's `box-none` views enable presses again.
  const closingStyle = !visible && styles.closing;
  const header = (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <Text role="heading" variant="heading" numberOfLines={2} style={styles.fill}>
        {title}
      </Text>
      <IconButton icon={X} tone="secondary" label={t('common.close')} onPress={() => onClose()} />
    </View>
  );

  return (
    <ModalOverlay label={title} isClosing={!visible} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, closingStyle]}>
        <GestureHandlerRootView
          style={styles.fill}
          onLayout={event => setContainerWidth(event.nativeEvent.layout.width)}
        >
          <BottomSheet
            ref={sheetRef}
            // The default container is one accessible slider, which hides its children.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={null}
            backdropComponent={SheetBackdrop}
            handleComponent={SheetHandle}
            animationConfigs={ANIMATION_CONFIG}
            snapPoints={fullHeight ? snapPoints : undefined}
            enableDynamicSizing={!fullHeight}
            enableContentPanningGesture={!fullHeight}
            enablePanDownToClose
            enableOverDrag={false}
            // Without `detached` the container clips, and a browser scrolls it to the focused child.
            detached
            topInset={insets.top + spacing.lg}
            onClose={visible ? onClose : undefined}
            style={[styles.sheet, { marginHorizontal: sideMargin }]}
          >
            {fullHeight ? (
              <View style={[styles.fill, closingStyle, { paddingBottom: insets.bottom }]}>
                {header}
                {children}
              </View>
            ) : (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                {header}
                <View
                  style={[
                    styles.content,
                    closingStyle,
                    { paddingBottom: insets.bottom + spacing.md },
                  ]}
                >
                  {children}
                </View>
              </BottomSheetScrollView>
            )}
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </ModalOverlay>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  sheet: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.elevatedSurface,
    boxShadow: `0px 0px 0px 1px ${colors.border}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: 12,
    paddingBottom: spacing.xs,
  },
  backButton: { marginLeft: -12 },
  content: { paddingHorizontal: spacing.lg },
}));
