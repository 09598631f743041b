import { MAX_RATING, RATING_STEP } from '@derkenar/contract';
import X from 'lucide-react-native/icons/x';
import { useState, type KeyboardEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStyles } from '../../hooks/ui/createStyles';
import { playHaptic } from '../../services/haptics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { clampValue } from '../../utils/clamp';
import { IconButton } from './IconButton';
import { StarRow } from './StarRow';
import { Text } from './Text';

const MAX_TRACK_WIDTH = 220;
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The rating change for each accessibility action and keyboard key. */
const RATING_DELTAS: Partial<Record<string, number>> = {
  increment: RATING_STEP,
  ArrowRight: RATING_STEP,
  ArrowUp: RATING_STEP,
  End: MAX_RATING,
  decrement: -RATING_STEP,
  ArrowLeft: -RATING_STEP,
  ArrowDown: -RATING_STEP,
  Home: -MAX_RATING,
};

interface RatingInputProps {
  /** The accessible name. */
  label: string;
  value: number | null;
  /** Called once for each tap, drag or key press that changes the rating. */
  onChange: (rating: number) => void;
  /** Adds a button that removes the rating. */
  onClear?: () => void;
}

/** A half-star rating control for tap, drag, keyboard and screen reader; give it a full row. */
export function RatingInput({ label, value, onChange, onClear }: RatingInputProps): ReactElement {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(MAX_TRACK_WIDTH);
  const [draggedRating, setDraggedRating] = useState<number | null>(null);
  const rating = draggedRating ?? value ?? 0;

  function getRatingAt(offsetX: number): number {
    const stepCount = Math.ceil((offsetX * MAX_RATING) / (trackWidth * RATING_STEP));
    return clampValue(stepCount * RATING_STEP, RATING_STEP, MAX_RATING);
  }

  function previewRating(nextRating: number): void {
    if (nextRating !== rating) playHaptic('selection');
    setDraggedRating(nextRating);
  }

  function commitRating(nextRating: number): void {
    if (nextRating !== rating) playHaptic('selection');
    if (nextRating !== value) onChange(nextRating);
  }

  function applyCommand(command: string): boolean {
    const delta = RATING_DELTAS[command];
    if (delta) commitRating(clampValue(rating + delta, RATING_STEP, MAX_RATING));
    return !!delta;
  }

  function handleGestureEnd(event: { x: number }, isSuccessful: boolean): void {
    if (isSuccessful) commitRating(getRatingAt(event.x));
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (applyCommand(event.key)) event.preventDefault();
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .withTestId('rating-pan')
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(event => previewRating(getRatingAt(event.x)))
      .onEnd(handleGestureEnd)
      .onFinalize(() => setDraggedRating(null)),
    Gesture.Tap()
      .runOnJS(true)
      .withTestId('rating-tap')
      .maxDistance(DRAG_THRESHOLD)
      .onEnd(handleGestureEnd),
  );

  return (
    <View style={styles.row}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={label}
          // Native accessibility values are integers, so the range counts half stars.
          aria-valuemin={0}
          aria-valuemax={MAX_RATING / RATING_STEP}
          aria-valuenow={Math.round(rating / RATING_STEP)}
          aria-valuetext={
            rating > 0
              ? t('common.rating.value', { rating: formatRating(rating) })
              : t('common.rating.none')
          }
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={event => applyCommand(event.nativeEvent.actionName)}
          {...Platform.select<object>({ web: { onKeyDown: handleKeyDown } })}
          // A screen hidden under another one reports a width of 0 in a browser.
          onLayout={event => setTrackWidth(event.nativeEvent.layout.width || MAX_TRACK_WIDTH)}
          style={styles.track}
        >
          <StarRow rating={rating} size={30} width={trackWidth} />
        </View>
      </GestureDetector>
      <Text
        aria-hidden
        variant="heading"
        align="right"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.value}
      >
        {rating > 0 && formatRating(rating)}
      </Text>
      {onClear && (
        <View style={styles.clearButton}>
          {value !== null && (
            <IconButton
              icon={X}
              tone="secondary"
              label={t('common.rating.clear')}
              onPress={onClear}
            />
          )}
        </View>
      )}
    </View>
  );
}

// `value` and `clearButton` keep their width while empty, so the stars do not move during a drag.
const useStyles = createStyles(({ radii, sizes }) => ({
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', maxWidth: '100%' },
  track: {
    flexShrink: 1,
    justifyContent: 'center',
    width: MAX_TRACK_WIDTH,
    height: sizes.touchTarget,
    borderRadius: radii.sm,
    cursor: 'pointer',
  },
  value: { flexShrink: 0, minWidth: 34 },
  clearButton: { width: sizes.touchTarget },
}));
