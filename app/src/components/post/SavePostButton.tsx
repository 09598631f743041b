import type { Post } from '@derkenar/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { useErrorToast } from '../../hooks/network/useErrorToast';
import { useToast } from '../../hooks/ui/useToast';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';

/** Queues a save or its removal. */
export function SavePostButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { showInfo, showSuccess } = useToast();
  const showError = useErrorToast();

  function setSaved(isSaved: boolean): void {
    outbox.addEntry('setSaved', { postId: post.id, isSaved }).then(() => {
      if (isSaved) showSuccess(t('savedPosts.added'));
      else
        showInfo(t('savedPosts.removed'), {
          label: t('common.undo'),
          onPress: () => setSaved(true),
        });
    }, showError);
  }

  return (
    <Pressable
      aria-label={t(post.isSaved ? 'savedPosts.remove' : 'savedPosts.add')}
      onPress={() => setSaved(!post.isSaved)}
      style={styles.button}
    >
      <Icon icon={Bookmark} tone={post.isSaved ? 'primary' : 'secondary'} filled={post.isSaved} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
