import { useTranslation } from 'react-i18next';

import type { Category } from '../../api/types';
import { CategoryPicture } from '../../components/catalog/CategoryPicture';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { ShortcutSection } from './ShortcutSection';

type BusinessStripProps = { categories: Category[] };

export function BusinessStrip({ categories }: BusinessStripProps) {
  const { t } = useTranslation();
  return (
    <ShortcutSection
      title={t('home.businesses')}
      items={categories}
      sheetColumnCount={3}
      renderShortcut={(category, { openTemplates }) => (
        <Touchable
          aria-label={category.name.en}
          className="min-w-[68px] items-center gap-1.5"
          onPress={() => openTemplates({ categoryId: category.id })}
        >
          <CategoryPicture categoryId={category.id} size={64} />
          <Text variant="tabLabel" className="text-center" style={{ fontSize: 12, lineHeight: 16 }}>
            {category.name.en}
          </Text>
        </Touchable>
      )}
    />
  );
}
