import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { ListGroup } from '../../../../components/structure/ListRow';

/** With its divider. */
const ROW_HEIGHT = 65;
const MIN_ROW_COUNT = 2;

type KitListProps = {
  /** The points that the rest of the sheet takes, with the system bars. */
  reservedHeight: number;
  children: ReactNode;
};

/** Scrolls inside its sheet, so that the sheet's buttons stay in view with many kits. */
export function KitList({ reservedHeight, children }: KitListProps) {
  const availableHeight = useWindowDimensions().height - reservedHeight;
  const rowCount = Math.max(Math.floor(availableHeight / ROW_HEIGHT - 0.5), MIN_ROW_COUNT);
  // Half a row shows that the list continues.
  const maxHeight = (rowCount + 0.5) * ROW_HEIGHT;
  return (
    <ListGroup>
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={{ maxHeight }}>
        <View className="gap-px">{children}</View>
      </ScrollView>
    </ListGroup>
  );
}
