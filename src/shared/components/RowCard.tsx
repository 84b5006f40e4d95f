import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

interface RowCardProps {
  children: ReactNode;
}

/** A card of full-width rows with a divider between them. */
export function RowCard({ children }: RowCardProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
});
