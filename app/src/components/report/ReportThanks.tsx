import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReportParams } from '../../navigation/types';

import { useBlockMutation } from '../../hooks/users/useRelationshipMutations';
import { layoutStyles } from '../moderation/layoutStyles';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The last step of a report: thanks, and an offer to block the author. */
export function ReportThanks({ author }: Pick<ReportParams, 'author'>): ReactElement {
  const { t } = useTranslation();
  const { mutate: setBlock, isPending, isSuccess } = useBlockMutation();
  const userId = author?.id;
  const name = author?.displayName;
  return (
    <>
      <View style={styles.confirmation}>
        <Icon icon={CircleCheck} size={44} tone="success" />
        <Text role="heading" variant="heading" align="center">
          {t('report.thanksTitle')}
        </Text>
        <Text tone="secondary" align="center">
          {t('report.thanksMessage')}
        </Text>
      </View>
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

const styles = StyleSheet.create({ confirmation: { alignItems: 'center', gap: 8, padding: 16 } });
