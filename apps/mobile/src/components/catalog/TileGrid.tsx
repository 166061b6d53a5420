import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

type TileGridProps = { columnCount: number; children: ReactNode };

/** Lays out `children` in equal columns. A child with `grow` fills the height of its row. */
export function TileGrid({ columnCount, children }: TileGridProps) {
  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {Children.map(children, (child) => (
        // Rounded down, so that the sum of a row's widths never exceeds 100%.
        <View className="p-[5px]" style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}>
          {child}
        </View>
      ))}
    </View>
  );
}
