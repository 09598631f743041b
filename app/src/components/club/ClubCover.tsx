import type { Club } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SceneIllustration } from '../illustrations/SceneIllustration';
import { AuthenticatedImage } from '../photo/AuthenticatedImage';

interface ClubCoverProps {
  club: Pick<Club, 'name' | 'coverUrl'>;
  /** Extends the illustration with dark ground, for text over it. */
  hasGround?: boolean;
  style: StyleProp<ViewStyle>;
}

/** A club's photo, over an illustration that shows while it is absent or loading. */
export function ClubCover({ club, hasGround, style }: ClubCoverProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <SceneIllustration seed={club.name} hasGround={hasGround} />
      {club.coverUrl !== null && (
        <AuthenticatedImage
          url={club.coverUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
