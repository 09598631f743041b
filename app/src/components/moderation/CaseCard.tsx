import type { ModerationCase } from '@derkenar/contract';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { Card } from '../ui/Card';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { AppealSummary } from './AppealSummary';
import { IconCaption } from './captions';
import { CaseActions } from './CaseActions';
import { CaseEvidence } from './CaseEvidence';
import { CaseSnapshot } from './CaseSnapshot';
import { DecisionSummary } from './DecisionSummary';
import { layoutStyles } from './layoutStyles';

/** One item of the queue. Its children hold forms and mutations, so key it by the case's id. */
export function CaseCard({ moderationCase }: { moderationCase: ModerationCase }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { targetType, isHidden, createdAt, decision, appeal } = moderationCase;
  return (
    <Card role="article" style={layoutStyles.card}>
      <View style={layoutStyles.row}>
        <Text role="heading" variant="subheading">
          {t(`moderation.targetTypes.${targetType}`)}
        </Text>
        {isHidden && !decision && (
          <Tag icon={EyeOff} tone="warning" label={t('moderation.case.autoHidden')} />
        )}
        <IconCaption icon={Clock} text={formatRelativeTime(createdAt)} />
      </View>
      <CaseSnapshot moderationCase={moderationCase} />
      <CaseEvidence moderationCase={moderationCase} />
      {decision && <DecisionSummary decision={decision} />}
      {appeal && <AppealSummary appeal={appeal} />}
      <CaseActions moderationCase={moderationCase} />
    </Card>
  );
}
