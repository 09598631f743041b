import type { ReactElement } from 'react';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useIsUnknownHandle } from '../../hooks/users/useIsUnknownHandle';
import { Text } from '../ui/Text';

interface MentionLinkProps {
  handle: string;
  /** The mention as it was typed. */
  text: string;
  /** False skips the lookup, which bounds the requests that one text causes. */
  checksHandle: boolean;
}

/** A link to a profile, or plain text when no reader has `handle`. Nest it in a Text. */
export function MentionLink({ handle, text, checksHandle }: MentionLinkProps): ReactElement {
  const pushScreen = usePushScreen();
  if (useIsUnknownHandle(handle, checksHandle)) return <>{text}</>;
  return (
    <Text
      role="link"
      variant="bodyStrong"
      tone="link"
      onPress={() => pushScreen('Profile', { handle })}
    >
      {text}
    </Text>
  );
}
