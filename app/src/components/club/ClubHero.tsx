import type { Club } from '@derkenar/contract';
import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FontScaleLimitContext } from '../../context/FontScaleLimitContext';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/ui/createStyles';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { isClubMember } from '../../services/cache/clubCache';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { joinDetails } from '../../utils/joinDetails';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { ClubCover } from './ClubCover';
import { ClubFact } from './ClubFact';

/** A longer name takes a smaller type size. */
const MAX_SHORT_NAME_LENGTH = 26;
/** The tallest text that fits on an illustration's dark ground. */
const MAX_UNSHADED_HEIGHT = 70;

/** A club's cover with its name and place, and for a member the button of their membership. */
export function ClubHero({
  club,
  onMembershipPress,
}: {
  club: Club;
  onMembershipPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const styles = useStyles();
  const [textHeight, setTextHeight] = useState(0);
  const shade =
    club.coverUrl || textHeight > MAX_UNSHADED_HEIGHT ? colors.heroControl : 'transparent';
  const details = joinDetails(
    club.city,
    t('clubs.memberCount', { count: club.memberCount }),
    t(`clubs.joinModes.${club.joinMode}.label`),
  );
  return (
    <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>
      <ClubCover club={club} hasGround style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={['transparent', shade, shade]}
        locations={[0, 0.25, 1]}
        style={styles.caption}
      >
        <View
          style={styles.labels}
          onLayout={event => setTextHeight(event.nativeEvent.layout.height)}
        >
          <Text
            role="heading"
            variant={club.name.length > MAX_SHORT_NAME_LENGTH ? 'subheading' : 'title'}
            tone="onHero"
            numberOfLines={4}
          >
            {club.name}
          </Text>
          <ClubFact icon={MapPin} tone="onHero" text={details} />
        </View>
        {/* The top bar's options button opens the same sheet. */}
        {isClubMember(club) && !isNarrow && !isLargeText && (
          <Button
            size="small"
            variant="secondary"
            icon={Check}
            label={t('clubs.states.active')}
            onPress={onMembershipPress}
          />
        )}
      </LinearGradient>
    </FontScaleLimitContext>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  caption: {
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    // The gradient reaches its full shade above the name's first line.
    paddingTop: 2 * spacing.xl,
    paddingBottom: sizes.heroOverlap + 14,
  },
  labels: { flex: 1, gap: 2 },
}));
