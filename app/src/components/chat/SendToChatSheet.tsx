import type { BookSummary } from '@derkenar/contract';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSendMessage } from '../../hooks/chat/useSendMessage';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useErrorToast } from '../../hooks/network/useErrorToast';
import { useIsOffline } from '../../hooks/network/useIsOffline';
import { useToast } from '../../hooks/ui/useToast';
import { PillTabs } from '../ui/PillTabs';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { ChannelPicker } from './ChannelPicker';
import { RecipientPicker } from './RecipientPicker';

const TABS = ['readers', 'clubs'] as const;

type SendToChatSheetProps = Pick<SheetProps, 'visible' | 'onClose'> &
  ({ postId: string; book?: undefined } | { book: BookSummary; postId?: undefined });

function ConversationPicker({
  visible,
  onClose,
  postId,
  book,
}: SendToChatSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const pushScreen = usePushScreen();
  const sendMessage = useSendMessage();
  const [tab, setTab] = useState<(typeof TABS)[number]>('readers');
  const Picker = tab === 'readers' ? RecipientPicker : ChannelPicker;
  // A second press can arrive before the render that closes the sheet.
  const hasSentRef = useRef(false);
  useEffect(() => {
    if (visible) hasSentRef.current = false;
  }, [visible]);

  function sendItem(conversationId: string): void {
    if (hasSentRef.current) return;
    hasSentRef.current = true;
    onClose();
    sendMessage(conversationId, { postId, book }).then(
      () =>
        showSuccess(t(isOffline ? 'chat.share.queued' : 'chat.share.sent'), {
          label: t('chat.share.open'),
          onPress: () => pushScreen('Conversation', { conversationId }),
        }),
      showError,
    );
  }

  return (
    <>
      <PillTabs
        tabs={TABS.map(value => ({ value, label: t(`chat.share.${value}`) }))}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      <Picker onSelect={sendItem} />
    </>
  );
}

/** Sends a post or a book to a reader or into a club's channel. */
export function SendToChatSheet(props: SendToChatSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet fullHeight title={t('chat.share.title')} visible={props.visible} onClose={props.onClose}>
      <ConversationPicker {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: 16, marginBottom: 12 } });
