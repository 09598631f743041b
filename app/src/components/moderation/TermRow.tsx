import type { ProhibitedTerm } from '@derkenar/contract';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useTermMutation } from '../../hooks/moderation/useModerationMutations';
import { useErrorToast } from '../../hooks/network/useErrorToast';
import { joinDetails } from '../../utils/joinDetails';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';
import { layoutStyles } from './layoutStyles';

export const TERM_LEVEL_TONES = { refuse: 'error', flag: 'warning', allow: 'success' } as const;

export function TermRow({ term }: { term: ProhibitedTerm }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const { mutateAsync } = useTermMutation();
  const { text, level, matchMode, source } = term;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('moderation.terms.removeTitle', { text }),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) await mutateAsync({ action: 'remove_term', term });
  }

  return (
    <ListRow
      label={text}
      description={joinDetails(
        t(`moderation.terms.matchModes.${matchMode}`),
        source === 'moderator' ? t('moderation.terms.byModerator') : null,
      )}
      trailing={
        <View style={layoutStyles.row}>
          <Tag tone={TERM_LEVEL_TONES[level]} label={t(`moderation.terms.levels.${level}`)} />
          <IconButton
            icon={X}
            tone="secondary"
            label={t('moderation.terms.removeLabel', { text })}
            onPress={() => void confirmRemoval().catch(showError)}
          />
        </View>
      }
    />
  );
}
