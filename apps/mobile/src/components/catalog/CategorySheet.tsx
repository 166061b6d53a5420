import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '../../api/types';
import { GENERAL_CATEGORY_ID } from '../../hooks/useCategories';
import { BottomSheet } from '../structure/BottomSheet';
import { hasLoadFailed, LoadFailure } from '../structure/LoadFailure';
import { CategoryGrid, CategoryGridSkeleton } from './CategoryGrid';

type CategorySheetProps = {
  isOpen: boolean;
  subtitle: string;
  categories: UseQueryResult<Category[]>;
  selectedCategoryId: string | null;
  onSelect: (categoryId: string) => void;
  onClose: () => void;
};

export function CategorySheet(props: CategorySheetProps) {
  const { isOpen, subtitle, categories, selectedCategoryId, onSelect, onClose } = props;
  const { t } = useTranslation();

  function renderContent(): ReactNode {
    if (!categories.data) {
      return hasLoadFailed(categories) ? (
        <LoadFailure query={categories} />
      ) : (
        <CategoryGridSkeleton />
      );
    }
    return (
      <CategoryGrid
        categories={categories.data.filter(({ id }) => id !== GENERAL_CATEGORY_ID)}
        selectedCategoryId={selectedCategoryId}
        onSelect={onSelect}
      />
    );
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('profile.category.title')}
      subtitle={subtitle}
      onClose={onClose}
    >
      {renderContent()}
    </BottomSheet>
  );
}
