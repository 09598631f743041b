import type { BookDetail } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBookCredits } from '../../hooks/books/useBookCredits';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { CREDIT_ICONS } from './creditIcons';

export function BookCredits({ book }: { book: BookDetail }): ReactElement | null {
  const { t } = useTranslation();
  const credits = useBookCredits(book);
  if (credits.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('catalog.credits')} />
      <ListGroup>
        {credits.map(({ role, name, openPage }) => (
          <ListRow
            key={`${role}:${name}`}
            icon={CREDIT_ICONS[role]}
            label={name}
            description={t(`catalog.roles.${role}`)}
            onPress={openPage}
          />
        ))}
      </ListGroup>
    </View>
  );
}
