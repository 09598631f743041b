import type { ModerationCase } from '@derkenar/contract';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { PhotoGrid } from '../photo/PhotoGrid';
import { AuthorHeader } from '../post/AuthorHeader';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ExpandableText } from '../ui/ExpandableText';
import { Text } from '../ui/Text';
import { IconCaption, LabelledCaption } from './captions';
import { layoutStyles } from './layoutStyles';

function SnapshotContent({ text, photos }: ModerationCase['snapshot']): ReactElement {
  const { t } = useTranslation();
  if (!text && photos.length === 0)
    return <Text tone="secondary">{t('moderation.case.noSnapshot')}</Text>;
  return (
    <>
      {text ? <ExpandableText text={text} lineCount={8} /> : null}
      {photos.length > 0 && <PhotoGrid photos={photos} />}
    </>
  );
}

/** The item as it was reported, after what preceded it and before its reported edits. */
export function CaseSnapshot({ moderationCase }: { moderationCase: ModerationCase }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { author, context, snapshot, laterSnapshots } = moderationCase;
  return (
    <>
      {context.length > 0 && (
        <View style={[layoutStyles.column, styles.context]}>
          <Text variant="small" tone="secondary">
            {t('moderation.case.context')}
          </Text>
          {context.map((entry, index) => (
            <LabelledCaption
              key={index}
              label={entry.author.displayName ?? t('post.deletedAuthor')}
              text={entry.text}
            />
          ))}
        </View>
      )}
      <Card variant="inset" style={layoutStyles.column}>
        <AuthorHeader author={author} avatarSize={34}>
          <IconCaption icon={History} text={t('moderation.case.snapshot')} />
        </AuthorHeader>
        <SnapshotContent {...snapshot} />
        {laterSnapshots.map((laterSnapshot, index) => (
          <View key={index} style={layoutStyles.column}>
            <Divider label={t('moderation.case.laterSnapshot')} />
            <SnapshotContent {...laterSnapshot} />
          </View>
        ))}
      </Card>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  context: { paddingLeft: 10, borderLeftWidth: 3, borderLeftColor: colors.accent },
}));
