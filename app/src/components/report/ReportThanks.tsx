import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportParams } from '../../navigation/types';

import { useBlockMutation } from '../../hooks/users/useRelationshipMutations';
import { layoutStyles } from '../moderation/layoutStyles';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';

/** The last step of a report: thanks, and an offer to block the author. */
export function ReportThanks({ author }: Pick<ReportParams, 'author'>): ReactElement {
  const { t } = useTranslation();
  const { mutate: setBlock, isPending, isSuccess } = useBlockMutation();
  const userId = author?.id;
  const name = author?.displayName;
  return (
    <>
      <EmptyState
        illustration="notifications"
        title={t('report.thanksTitle')}
        message={t('report.thanksMessage')}
      />
      {userId ? (
        <Card aria-live="polite" style={layoutStyles.card}>
          <Text variant="subheading">
            {t(isSuccess ? 'profile.blocked' : 'post.block.title', { name })}
          </Text>
          <Text tone="secondary">{t('post.block.message')}</Text>
          {!isSuccess && (
            <Button
              variant="danger"
              icon={Ban}
              label={t('post.block.label')}
              loading={isPending}
              onPress={() => setBlock({ userId, isBlocked: true })}
            />
          )}
        </Card>
      ) : null}
    </>
  );
}
