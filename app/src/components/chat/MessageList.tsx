import type { ConversationDetail } from '@derkenar/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import Animated, { useReducedMotion, ZoomIn } from 'react-native-reanimated';
import { useAccount } from '../../context/AccountContext';
import { useEndAnchor } from '../../hooks/chat/useEndAnchor';
import { useIsPrepending } from '../../hooks/chat/useIsPrepending';
import { useMarkRead } from '../../hooks/chat/useMarkRead';
import type {
  ConversationState,
  ConversationStore,
  ScrollTarget,
} from '../../services/chat/conversationStore';
import {
  buildMessageRows,
  getMessageKey,
  listUnreadMessages,
  type ChatMessage,
  type MessageRowData,
} from '../../services/chat/messageRows';
import { ListCell } from '../layouts/ListCell';
import { StaticContainer } from '../layouts/StaticContainer';
import { IconButton } from '../ui/IconButton';
import { MessageRow } from './MessageRow';
import { PageStatus } from './PageStatus';
import { TypingIndicator } from './TypingIndicator';

/** The scroll distance from the end at which the button to the latest message appears. */
const LATEST_BUTTON_OFFSET = 240;
/** The list follows new messages within this fraction of its height from the end. */
const AUTOSCROLL_THRESHOLD = 0.15;
/** FlashList's default on phones; the web's is 500. An older page renders every mounted row. */
const DRAW_DISTANCE = 250;
const VIEWABILITY_CONFIG = { minimumViewTime: 150 };
// react-native-web dismisses on every scroll event, including one caused by a new message.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

type Row =
  | MessageRowData
  | { message: null; type: 'typing'; typingNames: string[] }
  | { message: null; type: 'sentinel' };

/**
 * An empty last row. FlashList stores heights by index, so an appended message inherits the height 0
 * until it is measured. An estimate that is too high would recycle the first mounted row, which
 * would then mount again.
 */
const SENTINEL_ROW: Row = { message: null, type: 'sentinel' };

interface MessageListProps extends ConversationState {
  conversation: ConversationDetail;
  store: ConversationStore;
  messages: ChatMessage[];
  typingNames: string[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** False while a message within the range may be missing. */
  isComplete: boolean;
}

function getRowKey(row: Row): string {
  return row.message ? getMessageKey(row.message) : row.type;
}

function getRowType(row: Row): string {
  return row.message ? (row.message.attachment ?? 'text') : row.type;
}

/** Returns -1 for the end of the list. */
function findTargetIndex(rows: MessageRowData[], target: ScrollTarget): number {
  if (target === 'latest') return -1;
  return rows.findIndex(row =>
    target === 'unread' ? row.unreadCount > 0 : row.message.id === target.messageId,
  );
}

/** One range of a conversation. Give it a new key when `position.rangeId` changes. */
export function MessageList({
  conversation,
  store,
  messages,
  typingNames,
  position,
  unread,
  hasOlder,
  hasNewer,
  hasError,
  isComplete,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { accountId } = useAccount();
  const { lastReadId, otherLastReadId } = conversation;
  const animated = !useReducedMotion();
  const listRef = useRef<FlashListRef<Row>>(null);
  const appliedPositionRef = useRef(position);
  const lastMessage = messages.at(-1);
  const lastSentAtRef = useRef(lastMessage?.pending ? lastMessage.sentAt : '');
  const hasLoadedRef = useRef(false);
  const scrollOffsetRef = useRef(0);
  const [lastViewableIndex, setLastViewableIndex] = useState(-1);
  const [fitsViewport, setFitsViewport] = useState(false);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const [isAutoscrolling, setIsAutoscrolling] = useState(true);

  const messageRows = useMemo(
    () => buildMessageRows(messages, { accountId, hasOlder, otherLastReadId, unread }),
    [accountId, hasOlder, messages, otherLastReadId, unread],
  );
  const rows = useMemo<Row[]>(
    () =>
      typingNames.length > 0 && !hasNewer
        ? [...messageRows, { message: null, type: 'typing', typingNames }]
        : messageRows,
    [hasNewer, messageRows, typingNames],
  );
  const rowsWithSentinel = useMemo(() => [...rows, SENTINEL_ROW], [rows]);
  const { target } = position;
  const targetIndex = findTargetIndex(messageRows, target);
  const endAnchor = useEndAnchor(listRef, targetIndex < 0 && !hasNewer);

  // FlashList's offset and viewable rows are stale after a list that cannot scroll is resized, as by
  // the keyboard.
  const lastVisibleIndex = fitsViewport && !hasNewer ? rows.length - 1 : lastViewableIndex;
  const lastSeenMessage = messages
    .slice(0, lastVisibleIndex + 1)
    .findLast(({ pending }) => !pending);
  useMarkRead(conversation, isComplete ? lastSeenMessage?.id : undefined);
  const unseenCount = listUnreadMessages(messages, accountId, lastReadId).length;

  useEffect(() => {
    if (appliedPositionRef.current === position) return;
    appliedPositionRef.current = position;
    if (targetIndex >= 0) endAnchor.releaseAnchor();
    void listRef.current?.scrollToIndex(
      targetIndex < 0
        ? { index: rows.length - 1, viewPosition: 1 }
        : { index: targetIndex, viewPosition: 0.3, animated },
    );
  }, [animated, endAnchor, position, rows.length, targetIndex]);

  const isPrepending = useIsPrepending(listRef, messages);
  const renderRow = useCallback(
    ({ item }: { item: Row }) => {
      if (!item.message)
        return item.type === 'typing' ? <TypingIndicator names={item.typingNames} /> : null;
      const isTarget = typeof target === 'object' && target.messageId === item.message.id;
      return (
        <StaticContainer shouldUpdate={!isPrepending}>
          <MessageRow {...item} highlight={isTarget ? target : null} />
        </StaticContainer>
      );
    },
    [isPrepending, target],
  );
  const scrollAnchoring = useMemo(
    () => ({
      startRenderingFromBottom: true,
      autoscrollToBottomThreshold: hasNewer ? undefined : AUTOSCROLL_THRESHOLD,
      // An animation that a burst of messages interrupts ends too far from the end to continue.
      animateAutoScrollToBottom: false,
    }),
    [hasNewer],
  );
  const isLastRowVisible = lastVisibleIndex >= rows.length - 1;
  const showsLatestButton =
    hasNewer || (!isLastRowVisible && (isFarFromEnd || (unseenCount > 0 && !isAutoscrolling)));
  const pageStatus = <PageStatus hasError={hasError} onRetry={() => void store.syncHistory()} />;

  function updateEndDistance(contentHeight: number, offset: number, viewportHeight: number): void {
    const distance = contentHeight - offset - viewportHeight;
    scrollOffsetRef.current = offset;
    setFitsViewport(contentHeight < viewportHeight + 1);
    setIsFarFromEnd(distance > LATEST_BUTTON_OFFSET);
    setIsAutoscrolling(distance <= viewportHeight * AUTOSCROLL_THRESHOLD);
  }

  // FlashList's own scrolling starts in a timer, which would show a sent message a frame late.
  function showSentMessage(): void {
    if (hasNewer || !lastMessage?.pending || lastMessage.sentAt <= lastSentAtRef.current) return;
    lastSentAtRef.current = lastMessage.sentAt;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return (
    <>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rowsWithSentinel}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        drawDistance={DRAW_DISTANCE}
        initialScrollIndex={targetIndex < 0 ? rows.length - 1 : targetIndex}
        maintainVisibleContentPosition={scrollAnchoring}
        ListHeaderComponent={hasOlder ? pageStatus : null}
        ListFooterComponent={hasNewer ? pageStatus : null}
        onCommitLayoutEffect={showSentMessage}
        onStartReached={() => void store.loadPage('older')}
        onStartReachedThreshold={0.5}
        onEndReached={() => void store.loadPage('newer')}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          setLastViewableIndex(Math.max(-1, ...viewableItems.map(({ index }) => index ?? -1)))
        }
        onScroll={({ nativeEvent }) => {
          const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
          if (hasLoadedRef.current) endAnchor.trackScroll(nativeEvent, hasNewer);
          updateEndDistance(contentSize.height, contentOffset.y, layoutMeasurement.height);
        }}
        onLoad={() => {
          hasLoadedRef.current = true;
        }}
        onContentSizeChange={(_width, contentHeight) => {
          const list = listRef.current;
          // The list has no window size before its first rows are visible.
          if (!list || !hasLoadedRef.current) return;
          const viewportHeight = list.getWindowSize().height;
          const offset = endAnchor.followContent(contentHeight)
            ? Math.max(0, contentHeight - viewportHeight)
            : scrollOffsetRef.current;
          updateEndDistance(contentHeight, offset, viewportHeight);
        }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      />
      {showsLatestButton && (
        <Animated.View entering={ZoomIn.duration(140)} style={styles.latestButton}>
          <IconButton
            icon={ChevronsDown}
            variant="outlined"
            label={t('chat.showLatest')}
            badgeCount={hasNewer ? 0 : unseenCount}
            onPress={() => void store.showTarget('latest')}
          />
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  latestButton: { position: 'absolute', right: 12, bottom: 12 },
});
