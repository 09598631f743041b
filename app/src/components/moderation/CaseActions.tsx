import type { ModerationCase } from '@derkenar/contract';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCaseMutation } from '../../hooks/moderation/useModerationMutations';
import { Button } from '../ui/Button';
import { layoutStyles } from './layoutStyles';
import { SanctionButton } from './SanctionButton';

const BUTTON_PROPS = {
  dismiss: { variant: 'tonal', icon: X },
  undo: { variant: 'tonal', icon: Undo2 },
  reject_appeal: { variant: 'tonal', icon: X },
  accept_appeal: { variant: 'primary', icon: Check },
} as const;

/** The choices for an open case, a pending appeal or a decided case. */
export function CaseActions({ moderationCase }: { moderationCase: ModerationCase }): ReactElement {
  const { t } = useTranslation();
  const { id, decision, appeal } = moderationCase;
  const { mutate, isPending, variables } = useCaseMutation(id);

  function renderButton(action: keyof typeof BUTTON_PROPS): ReactElement {
    return (
      <Button
        {...BUTTON_PROPS[action]}
        label={t(`moderation.actions.${action}`)}
        disabled={isPending}
        loading={isPending && variables?.action === action}
        onPress={() => mutate({ action })}
        style={layoutStyles.grow}
      />
    );
  }

  if (appeal?.status === 'pending')
    return (
      <View style={layoutStyles.row}>
        {renderButton('reject_appeal')}
        {renderButton('accept_appeal')}
      </View>
    );
  if (decision) return renderButton('undo');
  return (
    <View style={layoutStyles.row}>
      {renderButton('dismiss')}
      <SanctionButton moderationCase={moderationCase} action="hide" />
      <SanctionButton moderationCase={moderationCase} action="suspend" />
    </View>
  );
}
