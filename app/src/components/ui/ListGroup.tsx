import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  /** Set it when the rows are Radio choices. */
  role?: 'radiogroup';
  children: ReactNode;
}

/** Rows in one card with dividers between them, under an optional title. */
export function ListGroup({ title, footnote, role, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? (
        <Text role="heading" variant="subheading">
          {title}
        </Text>
      ) : null}
      <Card role={role} aria-label={role && title} style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
      {footnote ? (
        <Text variant="caption" tone="secondary" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  group: { gap: spacing.sm },
  card: { paddingVertical: spacing.xs },
  footnote: { paddingHorizontal: spacing.md },
}));
