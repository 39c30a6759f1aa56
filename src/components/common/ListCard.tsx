import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from './Card';
import { RowDivider } from './RowDivider';

interface ListCardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card of a few rows, with dividers between them. For many rows, use `CardList`. */
export function ListCard({ style, children }: ListCardProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, padding: 0, overflow: 'hidden' } });
