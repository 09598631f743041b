import type { ExistingUserSummary } from '@derkenar/contract';
import type { ReactElement, ReactNode } from 'react';
import { createStyles } from '../../hooks/ui/createStyles';
import type { ListQuery } from '../../hooks/ui/useListPaging';
import { PagedList } from '../layouts/PagedList';
import { OfflineBanner } from '../network/OfflineBanner';
import { Text } from '../ui/Text';
import { UserRow } from '../user/UserRow';

interface ReaderListProps {
  query: ListQuery;
  items: readonly ExistingUserSummary[];
  /** Shown above the rows, when there are any. */
  caption?: string;
  empty: ReactElement;
  /** Replaces each row's Follow button. */
  renderAction?: (user: ExistingUserSummary) => ReactNode;
  opensProfile?: boolean;
}

/** A screen's list of readers, with the offline banner. */
export function ReaderList({
  caption,
  renderAction,
  opensProfile,
  ...listProps
}: ReaderListProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <OfflineBanner />
      <PagedList
        {...listProps}
        renderItem={({ item }) => (
          <UserRow user={item} trailing={renderAction?.(item)} opensProfile={opensProfile} />
        )}
        keyExtractor={user => user.id}
        rowLayout="grouped"
        skeleton="person"
        header={
          caption && listProps.items.length > 0 ? (
            <Text variant="caption" tone="secondary" style={styles.caption}>
              {caption}
            </Text>
          ) : null
        }
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  caption: { marginHorizontal: spacing.md, marginBottom: 12 },
}));
