import type { Sanction } from '@derkenar/contract';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatDateTime } from '../../hooks/moderation/useFormatDateTime';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { Tag } from '../ui/Tag';
import { IconCaption, LabelledCaption } from './captions';
import { layoutStyles } from './layoutStyles';
import { translateReason } from './reasonPresets';

const ACTION_TAGS = {
  dismiss: { tone: 'neutral', icon: X },
  hide: { tone: 'warning', icon: EyeOff },
  suspend: { tone: 'error', icon: Ban },
} as const;

/** What was decided, when and why, and when a suspension ends. */
export function DecisionSummary({
  decision,
}: {
  decision: NonNullable<Sanction['decision']>;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const formatInstant = useFormatDateTime();
  const { action, reason, suspendedUntil, decidedAt } = decision;
  return (
    <View style={layoutStyles.column}>
      <View style={layoutStyles.row}>
        <Tag {...ACTION_TAGS[action]} label={t(`moderation.outcomes.${action}`)} />
        <IconCaption icon={Clock} text={formatRelativeTime(decidedAt)} />
      </View>
      {reason ? (
        <LabelledCaption
          label={t('moderation.decision.reason')}
          text={translateReason(t, reason)}
        />
      ) : null}
      {action === 'suspend' && (
        <LabelledCaption
          label={t(suspendedUntil ? 'moderation.decision.end' : 'moderation.decision.duration')}
          text={
            suspendedUntil ? formatInstant(suspendedUntil) : t('moderation.decision.indefinite')
          }
        />
      )}
    </View>
  );
}
