import { LANGUAGES } from '@toran/design';
import { useWindowDimensions, View } from 'react-native';

import type { Category } from '../../api/types';
import { useInterfaceLanguage } from '../../hooks/useInterfaceLanguage';
import { WIDE_SCRIPTS } from '../../hooks/useTextStyle';
import { getLocalName } from '../../i18n/names';
import { radii } from '../../theme/tokens';
import { OptionTile } from '../controls/OptionTile';
import { Text } from '../controls/Text';
import { Skeleton, SkeletonGroup } from '../structure/Skeleton';
import { CategoryPicture } from './CategoryPicture';
import { CheckMark } from './CheckMark';
import { TileGrid } from './TileGrid';

const SKELETON_TILE_COUNT = 12;
/** At a font scale of 1. The longest category name must fit a column without breaking. */
const MIN_WIDTH_WITH_THREE_COLUMNS = 345;

function useColumnCount(): number {
  const { script } = LANGUAGES[useInterfaceLanguage() ?? 'en'];
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / Math.max(fontScale, 1) < MIN_WIDTH_WITH_THREE_COLUMNS;
  return isNarrow || WIDE_SCRIPTS.includes(script) ? 2 : 3;
}

type CategoryGridProps = {
  categories: Category[];
  selectedCategoryId: string | null;
  onSelect: (categoryId: string) => void;
};

export function CategoryGrid({ categories, selectedCategoryId, onSelect }: CategoryGridProps) {
  const columnCount = useColumnCount();
  return (
    <View role="radiogroup">
      <TileGrid columnCount={columnCount}>
        {categories.map(({ id, name }) => {
          const isSelected = id === selectedCategoryId;
          return (
            <OptionTile
              key={id}
              label={getLocalName({ name })}
              isSelected={isSelected}
              className="grow items-center gap-2 px-0.5 py-2.5"
              onSelect={() => onSelect(id)}
            >
              <CategoryPicture categoryId={id} size={62} />
              <View className="grow justify-center self-stretch">
                <Text
                  variant="label"
                  color={isSelected ? 'textInverse' : 'textPrimary'}
                  className="text-center"
                >
                  {getLocalName({ name })}
                </Text>
              </View>
              {isSelected && <CheckMark size={22} className="absolute right-2 top-2" />}
            </OptionTile>
          );
        })}
      </TileGrid>
    </View>
  );
}

export function CategoryGridSkeleton() {
  const columnCount = useColumnCount();
  return (
    <SkeletonGroup>
      <TileGrid columnCount={columnCount}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <Skeleton key={index} style={{ height: 110, borderRadius: radii.container }} />
        ))}
      </TileGrid>
    </SkeletonGroup>
  );
}
