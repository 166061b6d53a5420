import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { ListGroup } from '../../../../components/structure/ListRow';

const MIN_HEIGHT = 150;

type KitListProps = {
  /** The points that the rest of the sheet takes, with the system bars. */
  reservedHeight: number;
  children: ReactNode;
};

/** Scrolls inside its sheet, so that the sheet's buttons stay in view with many kits. */
export function KitList({ reservedHeight, children }: KitListProps) {
  const maxHeight = Math.max(useWindowDimensions().height - reservedHeight, MIN_HEIGHT);
  return (
    <ListGroup>
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={{ maxHeight }}>
        <View className="gap-px">{children}</View>
      </ScrollView>
    </ListGroup>
  );
}
