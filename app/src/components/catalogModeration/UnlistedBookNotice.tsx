import type { BookDetail } from '@derkenar/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';

/** Says whether an unlisted book awaits approval or was rejected, and who can see it. */
export function UnlistedBookNotice({
  book: { isRestricted, rejection },
}: {
  book: BookDetail;
}): ReactElement {
  const { t } = useTranslation();
  const state = rejection ? 'rejected' : 'unlisted';
  const lines = [
    t(isRestricted ? 'catalog.restricted' : `catalog.${state}.message`),
    rejection?.reason && `${t('moderation.decision.reason')}: ${rejection.reason}`,
  ];
  return (
    <Banner
      icon={isRestricted ? EyeOff : Info}
      title={t(`catalog.${state}.title`)}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
