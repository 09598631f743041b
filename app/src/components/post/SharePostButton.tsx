import type { Post } from '@derkenar/contract';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useShareLink } from '../../hooks/navigation/useShareLink';
import { canShareAsImage } from '../shareImage/shareLayout';
import { IconButton } from '../ui/IconButton';
import { OptionsSheet } from '../ui/OptionsSheet';

/** Shares a post's link. For a shareable quotation or review it also offers an image. */
export function SharePostButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const pushScreen = usePushScreen();
  // The sheet keeps its own postId, since a list can recycle this row while it is open.
  const [sheet, setSheet] = useState<{ postId: string; visible: boolean }>();
  const hasImage = canShareAsImage(post);

  function sharePostLink(postId: string): void {
    shareLink({ name: 'PostDetail', params: { postId } }, t('post.shareTitle'));
  }

  return (
    <>
      <IconButton
        icon={Share2}
        tone="secondary"
        label={t(hasImage ? 'shareImage.sheetTitle' : 'post.share')}
        onPress={() =>
          hasImage ? setSheet({ postId: post.id, visible: true }) : sharePostLink(post.id)
        }
      />
      {sheet && (
        <OptionsSheet
          title={t('shareImage.sheetTitle')}
          visible={sheet.visible}
          onClose={() => setSheet({ ...sheet, visible: false })}
          options={[
            {
              label: t('shareImage.title'),
              icon: ImageIcon,
              onPress: () => pushScreen('ShareImage', { postId: sheet.postId }),
            },
            { label: t('post.share'), icon: Link, onPress: () => sharePostLink(sheet.postId) },
          ]}
        />
      )}
    </>
  );
}
