import type { Message } from '@derkenar/contract';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { NavigationLockContext } from '../../context/NavigationLockContext';
import { useBlockedMessageQuery } from '../../hooks/chat/useChatQueries';
import { formatErrorMessage } from '../../services/api/errorMessage';
import { useStatusLink } from '../account/StatusNotices';
import { SpoilerGate } from '../spoiler/SpoilerGate';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MessageAttachments } from './MessageAttachments';

function BlockedContent({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useBlockedMessageQuery(message);
  if (!data)
    return <Text tone="secondary">{error ? formatErrorMessage(error) : t('common.loading')}</Text>;
  return (
    <SpoilerGate kind="message" item={data}>
      <MessageAttachments message={data} />
      <Text>{data.text}</Text>
    </SpoilerGate>
  );
}

/** Stands for a deleted or hidden message, or for a blocked member's, which an admin can open. */
export function MessagePlaceholder({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const statusLink = useStatusLink();
  const isNavigationLocked = use(NavigationLockContext);
  const isOwn = message.senderId === useAccount().accountId;
  const reason = message.status === 'visible' ? 'blocked' : message.status;
  return (
    <>
      <View style={styles.line}>
        <Icon icon={reason === 'deleted' ? Ban : EyeOff} size={14} tone="secondary" />
        <Text variant="caption" tone="secondary" style={styles.label}>
          {t(`chat.placeholder.${reason}`)}
        </Text>
      </View>
      {reason === 'hidden' && isOwn && !isNavigationLocked && (
        <Button variant="link" size="small" {...statusLink} style={styles.button} />
      )}
      {reason === 'blocked' && (
        <>
          {isRevealed && <BlockedContent message={message} />}
          <Button
            variant="link"
            size="small"
            label={t(isRevealed ? 'common.close' : 'chat.placeholder.reveal')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.button}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 2 },
  label: { flexShrink: 1 },
  button: { alignSelf: 'flex-start', marginVertical: -8 },
});
