import type { ModerationCase } from '@derkenar/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../utils/joinDetails';
import { AuthorHeader } from '../post/AuthorHeader';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { LabelledCaption } from './captions';
import { DecisionSummary } from './DecisionSummary';
import { layoutStyles } from './layoutStyles';

const DAY_MS = 86_400_000;
const NEW_ACCOUNT_DAYS = 7;

type Report = ModerationCase['reports'][number];

/** The age of the reporter's account at the time of the report. */
function getAccountAgeDays({ createdAt, reporterCreatedAt }: Report): number {
  return Math.max(0, Math.floor((Date.parse(createdAt) - Date.parse(reporterCreatedAt)) / DAY_MS));
}

function ReportRow({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <AuthorHeader author={report.reporter} createdAt={report.createdAt} avatarSize={28}>
        <Tag label={t(`report.reasons.${report.reason}`)} />
      </AuthorHeader>
      <Text variant="caption" tone="secondary">
        {joinDetails(
          t('moderation.case.accountAge', { count: getAccountAgeDays(report) }),
          t('moderation.case.dismissedCount', { count: report.reporterDismissedCount }),
        )}
      </Text>
      {report.note ? (
        <LabelledCaption label={t('moderation.case.note')} text={report.note} />
      ) : null}
    </View>
  );
}

/** Why the item is queued, with the signs of a repeat offender or of a coordinated campaign. */
export function CaseEvidence({ moderationCase }: { moderationCase: ModerationCase }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { reports, reportCount, reasonCounts, flaggedWord, earlierSanctions } = moderationCase;
  const firstNote = reports.find(report => report.note)?.note;
  const newAccountCount = reports.filter(
    report => getAccountAgeDays(report) < NEW_ACCOUNT_DAYS,
  ).length;
  return (
    <View style={layoutStyles.column}>
      {reportCount > 0 && (
        <View style={layoutStyles.row}>
          <Text variant="label" style={layoutStyles.grow}>
            {t('moderation.case.reportCount', { count: reportCount })}
          </Text>
          {[...reasonCounts]
            .sort((first, second) => second.count - first.count)
            .map(({ reason, count }, index) => (
              <Tag
                key={reason}
                icon={index === 0 ? Flag : undefined}
                tone={index === 0 ? 'error' : 'neutral'}
                label={joinDetails(t(`report.reasons.${reason}`), count)}
              />
            ))}
        </View>
      )}
      {flaggedWord ? (
        <LabelledCaption label={t('moderation.case.flaggedWord')} text={`“${flaggedWord}”`} />
      ) : null}
      {firstNote ? (
        <LabelledCaption label={t('moderation.case.note')} text={`“${firstNote}”`} lineCount={3} />
      ) : null}
      <View style={layoutStyles.row}>
        {newAccountCount > 0 && (
          <Tag
            tone="warning"
            label={t('moderation.case.newAccounts', { count: newAccountCount })}
          />
        )}
        {earlierSanctions.length > 0 && (
          <Tag
            tone="warning"
            label={t('moderation.case.sanctionCount', { count: earlierSanctions.length })}
          />
        )}
        <Button
          variant="plain"
          size="small"
          label={t('moderation.case.details')}
          trailingIcon={isExpanded ? ChevronUp : ChevronDown}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[layoutStyles.trailing, styles.toggle]}
        />
      </View>
      {isExpanded && (
        <View style={layoutStyles.card}>
          {reports.length > 0 && <Divider label={t('moderation.case.reporters')} />}
          {reports.map((report, index) => (
            <ReportRow key={index} report={report} />
          ))}
          <Divider label={t('moderation.case.earlierSanctions')} />
          {earlierSanctions.map((decision, index) => (
            <DecisionSummary key={index} decision={decision} />
          ))}
          {earlierSanctions.length === 0 && (
            <Text variant="caption" tone="secondary">
              {t('moderation.case.noSanctions')}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ toggle: { marginVertical: -8 } });
