import { findMentionedHandles } from '@derkenar/contract';
import { use, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { NavigationLockContext } from '../../context/NavigationLockContext';
import { useSession } from '../../context/SessionContext';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useToast } from '../../hooks/ui/useToast';
import { parseDeepLink } from '../../services/deepLinks';
import { ExpandableText } from '../ui/ExpandableText';
import { Text } from '../ui/Text';
import { MentionLink } from './MentionLink';
import { splitTextSegments } from './textSegments';

interface RichTextProps {
  text: string;
  /** Collapses longer text to this many lines. */
  lineCount?: number;
  /** Called for a press outside the links and mentions of collapsible text. */
  onPress?: () => void;
}

/** A reader's text, whose mentions and own links open a screen. Other links open the browser. */
export function RichText({ text, lineCount, onPress }: RichTextProps): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { apiUrl } = useSession();
  const pushScreen = usePushScreen();
  const isNavigationLocked = use(NavigationLockContext);
  const segments = useMemo(() => splitTextSegments(text), [text]);
  const checkedHandles = useMemo(() => findMentionedHandles(text), [text]);
  // A browser lays out a covered screen's rows at width 0, where any text overflows.
  const [hasWidth, setHasWidth] = useState(true);

  function openUrl(url: string): void {
    const link = url.startsWith(`${apiUrl}/open/`) ? parseDeepLink(url) : null;
    if (link) pushScreen(link.name, link.params);
    else Linking.openURL(url).catch(() => showError(t('post.linkFailed')));
  }

  const content = segments.map(({ text: segmentText, target }, index) => {
    if (!target || isNavigationLocked) return segmentText;
    if ('handle' in target) {
      const checksHandle = checkedHandles.includes(target.handle);
      return <MentionLink key={index} {...target} text={segmentText} checksHandle={checksHandle} />;
    }
    return (
      <Text
        key={index}
        role="link"
        tone="link"
        onPress={() => openUrl(target.url)}
        style={styles.url}
      >
        {segmentText}
      </Text>
    );
  });

  if (!lineCount) return <Text selectable>{content}</Text>;
  return (
    <View onLayout={event => setHasWidth(event.nativeEvent.layout.width > 0)}>
      <ExpandableText key={String(hasWidth)} text={text} lineCount={lineCount} onPress={onPress}>
        {content}
      </ExpandableText>
    </View>
  );
}

const styles = StyleSheet.create({ url: { textDecorationLine: 'underline' } });
