import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { radii } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { RowDivider } from '../common';

type ItemRowFrameProps = { itemId: string; children: ReactNode };

/** A context, so that adding an item renders the frames and not the rows inside them. */
export const EdgeItemsContext = createContext<{
  firstId?: string;
  lastId?: string;
}>({});

/** Makes the rows of a virtualized list look like one card. */
export function ItemRowFrame({
  itemId,
  children,
}: ItemRowFrameProps): ReactElement {
  const styles = useStyles();
  const { firstId, lastId } = useContext(EdgeItemsContext);
  return (
    <View
      style={[
        styles.frame,
        itemId === firstId && styles.first,
        itemId === lastId && styles.last,
      ]}
    >
      {children}
      {itemId !== firstId && <RowDivider />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
