import { Children, type PropsWithChildren } from 'react';
import { Divider } from 'react-native-paper';
import { sizes, spacing } from '@/theme';
import { Card } from './Card';

interface ListGroupProps extends PropsWithChildren {
  /** Where the hairlines start; the default clears a row's icon circle. */
  dividerInset?: number;
}

const ICON_ROW_INSET = spacing.lg + sizes.iconCircle + spacing.md;

/** A card of rows, separated by inset hairlines. */
export function ListGroup({ dividerInset = ICON_ROW_INSET, children }: ListGroupProps) {
  return (
    <Card isFlush>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider bold style={{ marginLeft: dividerInset }} />}
          {row}
        </>
      ))}
    </Card>
  );
}
