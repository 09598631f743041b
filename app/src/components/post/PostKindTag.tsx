import type { PostKind } from '@derkenar/contract';
import FileText from 'lucide-react-native/icons/file-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui/Tag';

const TAGS = {
  text: { icon: FileText, labelKey: 'post.title' },
  review: { icon: PenLine, labelKey: 'post.review' },
  quotation: { icon: Quote, labelKey: 'quotation.name' },
} as const;

export function PostKindTag({ kind }: { kind: PostKind }): ReactElement {
  const { t } = useTranslation();
  return <Tag icon={TAGS[kind].icon} label={t(TAGS[kind].labelKey)} />;
}
