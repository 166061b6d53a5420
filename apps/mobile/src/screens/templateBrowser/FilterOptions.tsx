import { ASPECTS, getCanvasSize } from '@toran/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TemplateFilter, TemplateSummary } from '../../api/types';
import { CategoryGrid, CategoryGridSkeleton } from '../../components/catalog/CategoryGrid';
import { LanguageGrid } from '../../components/catalog/LanguageGrid';
import { Chip } from '../../components/controls/Chip';
import { Icon } from '../../components/controls/Icon';
import { hasLoadFailed, LoadFailure } from '../../components/structure/LoadFailure';
import { useCategories } from '../../hooks/useCategories';
import { useProfile } from '../../hooks/useProfile';
import { ASPECT_KEYS } from '../../i18n/aspectKeys';
import type { FilterKey } from './filters';
import { OccasionOptions } from './OccasionOptions';
import { OptionRow } from './OptionRow';

type OptionsProps = { filter: TemplateFilter; onSelect: (changes: TemplateFilter) => void };

const TIER_PICTURES = [
  { tier: 'free', icon: 'star', color: 'success', className: 'bg-successSubtle' },
  { tier: 'premium', icon: 'crown', color: 'premiumAccent', className: 'bg-premiumSurface' },
] as const;

const TYPE_ICONS = [
  { type: 'poster', icon: 'media-image' },
  { type: 'video', icon: 'media-video' },
] as const;

// prettier-ignore
const CONTENT_TYPES: TemplateSummary['contentType'][] = [
  'offer', 'festival-greeting', 'launch', 'event', 'daily-update', 'notice', 'hiring',
  'good-morning', 'good-night', 'quote', 'birthday', 'anniversary',
];

const PICTURE_CLASS_NAME = 'size-12 items-center justify-center rounded-thumbnail';
const ASPECT_PICTURE_SCALE = 1 / 56;

function TypeOptions({ filter, onSelect }: OptionsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="gap-2.5">
      {TYPE_ICONS.map(({ type, icon }) => (
        <OptionRow
          key={type}
          picture={
            <View className={`${PICTURE_CLASS_NAME} bg-secondarySubtle`}>
              <Icon name={icon} size={24} color="secondary" />
            </View>
          }
          name={t(`templates.types.${type}.name`)}
          detail={t(`templates.types.${type}.detail`)}
          isSelected={filter.type === type}
          onSelect={() => onSelect({ type })}
        />
      ))}
    </View>
  );
}

function CategoryOptions({ filter, onSelect }: OptionsProps) {
  const categories = useCategories(useProfile().language);
  if (!categories.data) {
    return hasLoadFailed(categories) ? (
      <LoadFailure query={categories} />
    ) : (
      <CategoryGridSkeleton />
    );
  }
  return (
    <CategoryGrid
      categories={categories.data}
      selectedCategoryId={filter.categoryId ?? null}
      onSelect={(categoryId) => onSelect({ categoryId })}
    />
  );
}

/** The poster language applies without a filter, so selecting it removes the filter. */
function LanguageOptions({ filter, onSelect }: OptionsProps) {
  const posterLanguage = useProfile().language;
  return (
    <LanguageGrid
      selectedLanguage={filter.language ?? posterLanguage}
      onSelect={(language) =>
        onSelect({ language: language === posterLanguage ? undefined : language })
      }
    />
  );
}

function TierOptions({ filter, onSelect }: OptionsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="gap-2.5">
      {TIER_PICTURES.map(({ tier, icon, color, className }) => (
        <OptionRow
          key={tier}
          picture={
            <View className={`${PICTURE_CLASS_NAME} ${className}`}>
              <Icon name={icon} size={24} color={color} />
            </View>
          }
          name={t(`templates.tiers.${tier}.name`)}
          detail={t(`templates.tiers.${tier}.detail`)}
          isSelected={filter.tier === tier}
          onSelect={() => onSelect({ tier })}
        />
      ))}
    </View>
  );
}

function ContentTypeOptions({ filter, onSelect }: OptionsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      {CONTENT_TYPES.map((contentType) => (
        <Chip
          key={contentType}
          label={t(`templates.contentTypes.${contentType}`)}
          isSelected={filter.contentType === contentType}
          onPress={() => onSelect({ contentType })}
        />
      ))}
    </View>
  );
}

function AspectOptions({ filter, onSelect }: OptionsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="gap-2.5">
      {ASPECTS.map((aspect) => {
        const { width, height } = getCanvasSize(aspect);
        return (
          <OptionRow
            key={aspect}
            picture={
              <View className={`${PICTURE_CLASS_NAME} bg-secondarySubtle`}>
                <View
                  className="rounded border-2 border-secondary bg-surface"
                  style={{
                    width: width * ASPECT_PICTURE_SCALE,
                    height: height * ASPECT_PICTURE_SCALE,
                  }}
                />
              </View>
            }
            name={t(`templates.aspects.${ASPECT_KEYS[aspect]}.name`)}
            detail={t(`templates.aspects.${ASPECT_KEYS[aspect]}.detail`)}
            isSelected={filter.aspect === aspect}
            onSelect={() => onSelect({ aspect })}
          />
        );
      })}
    </View>
  );
}

type FilterOptionsProps = OptionsProps & { filterKey: FilterKey };

/** The content of one filter's sheet. */
export function FilterOptions({ filterKey, ...props }: FilterOptionsProps) {
  switch (filterKey) {
    case 'type':
      return <TypeOptions {...props} />;
    case 'occasionId':
      return (
        <OccasionOptions
          selectedOccasionId={props.filter.occasionId}
          onSelect={(occasionId) => props.onSelect({ occasionId })}
        />
      );
    case 'categoryId':
      return <CategoryOptions {...props} />;
    case 'language':
      return <LanguageOptions {...props} />;
    case 'tier':
      return <TierOptions {...props} />;
    case 'contentType':
      return <ContentTypeOptions {...props} />;
    case 'aspect':
      return <AspectOptions {...props} />;
  }
}
