import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { TemplateSummary } from '../../../api/types';
import { TemplatePreview } from '../../../components/catalog/TemplatePreview';
import { Button } from '../../../components/controls/Button';
import { BottomSheet } from '../../../components/structure/BottomSheet';
import { useActiveBrandKit } from '../../../hooks/useBrandKits';

/** The preview's width as a fraction of the window's height, which leaves room for the buttons. */
const PREVIEW_FRACTION = 0.3;

type SampleOfferSheetProps = {
  isOpen: boolean;
  template: TemplateSummary;
  onShare: () => void;
  onEdit: () => void;
  onClose: () => void;
};

/** Keeps a template's sample price from reaching customers unnoticed. */
export function SampleOfferSheet(props: SampleOfferSheetProps) {
  const { isOpen, template, onShare, onEdit, onClose } = props;
  const { t } = useTranslation();
  const brand = useActiveBrandKit();
  const width = Math.round(useWindowDimensions().height * PREVIEW_FRACTION);
  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('home.today.sampleOffer.title')}
      subtitle={t('home.today.sampleOffer.body')}
      onClose={onClose}
    >
      <View className="mb-4 items-center">
        <TemplatePreview template={template} brand={brand} width={width} />
      </View>
      <View className="gap-2.5">
        <Button label={t('home.today.sampleOffer.share')} icon="share-android" onPress={onShare} />
        <Button label={t('home.today.sampleOffer.edit')} variant="secondary" onPress={onEdit} />
      </View>
    </BottomSheet>
  );
}
