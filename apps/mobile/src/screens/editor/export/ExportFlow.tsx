import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { extractScene, type DesignDocument } from '@toran/design';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '../../../api/apiError';
import type { BrandKit, Export } from '../../../api/types';
import { ExportSheet, type ExportSheetState } from '../../../components/export/ExportSheet';
import { RenderButton } from '../../../components/export/RenderButton';
import { RenderCreditsSheet } from '../../../components/export/RenderCreditsSheet';
import { BottomSheet } from '../../../components/structure/BottomSheet';
import { useRenderRequest } from '../../../hooks/useRenderRequest';
import type { NewDesign } from '../../../navigation/types';
import type { ImageFormat } from '../../../services/types';
import { useEditor, useEditorStore } from '../useEditor';
import { AllBrandsFlow, type AllBrandsState } from './allBrands/AllBrandsFlow';
import type { BatchRequest } from './allBrands/useBrandExports';
import { AnimationOffer } from './AnimationOffer';
import { FormatOptions } from './FormatOptions';
import { PosterButton } from './PosterButton';
import { PosterResultSheet, type PosterResultState } from './PosterResultSheet';
import { QualityOptions } from './QualityOptions';
import { usePosterExport } from './usePosterExport';

type ExportFlowProps = {
  /** The document to export; null closes the options. */
  document: DesignDocument | null;
  brand: BrandKit | null;
  /** Must save the design as a draft. */
  onStart: () => void;
  onClose: () => void;
};

/** Asks for the format and quality, and then makes a poster on the phone or a video on the server. */
export function ExportFlow({ document, brand, onStart, onClose }: ExportFlowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editorStore = useEditorStore();
  const { id: designId, type, layersJson } = editorStore.getState().design;
  const sceneIndex = useEditor((state) => state.sceneIndex);
  const [format, setFormat] = useState<Export['format']>(type === 'video' ? 'mp4' : 'png');
  const [quality, setQuality] = useState<Export['quality']>('standard');
  const [posterResult, setPosterResult] = useState<PosterResultState | null>(null);
  const [renderSheet, setRenderSheet] = useState<ExportSheetState | null>(null);
  const [allBrands, setAllBrands] = useState<AllBrandsState | null>(null);
  const posterExport = usePosterExport((poster) => {
    onClose();
    setPosterResult({ poster, isOpen: true });
  });
  const renderRequest = useRenderRequest(designId, (item) => {
    onClose();
    setRenderSheet({ item, isOpen: true });
  });
  const isBusy = posterExport.progress !== null || renderRequest.isPending;
  const lacksCredits = hasErrorCode(renderRequest.error, 'insufficient_credits');
  // A sheet would cover the Store, so it closes while the Store is open and returns afterwards.
  // Each action checks this too, because a closing sheet still receives taps.
  const isVisible = useIsFocused() && document !== null;

  function closeOptions(): void {
    posterExport.clearError();
    renderRequest.reset();
    onClose();
  }

  function openStore(): void {
    renderRequest.reset();
    navigation.navigate('Store');
  }

  function createRequest(source: DesignDocument, imageFormat: ImageFormat): BatchRequest {
    const scene = source.video ? extractScene(source, sceneIndex) : source;
    return { design: editorStore.getState().design, document: scene, format: imageFormat, quality };
  }

  function exportPoster(imageFormat: ImageFormat): void {
    if (isVisible) {
      onStart();
      posterExport.startExport({ ...createRequest(document, imageFormat), brand });
    }
  }

  function chooseBrands(imageFormat: ImageFormat): void {
    if (isVisible) {
      setAllBrands({ request: createRequest(document, imageFormat), isOpen: true });
      closeOptions();
    }
  }

  function exportVideo(): void {
    if (isVisible) {
      onStart();
      renderRequest.sendRequest(quality);
    }
  }

  function openAnimatedCopy(video: DesignDocument): void {
    if (isVisible) {
      const { title, source, brandKitId, templateId } = editorStore.getState().design;
      const newDesign: NewDesign = { title, source, brandKitId, templateId, layersJson: video };
      closeOptions();
      navigation.dispatch(StackActions.push('Editor', { newDesign }));
    }
  }

  function renderChoices(): ReactNode {
    if (type === 'poster' && format === 'mp4') {
      return <AnimationOffer poster={document ?? layersJson} onAnimate={openAnimatedCopy} />;
    }
    const labelKey = type === 'video' && format !== 'mp4' ? 'export.startScene' : 'export.start';
    const names = { format: t(`export.formats.${format}.name`), number: sceneIndex + 1 };
    const buttonProps = { label: t(labelKey, names), quality, onOpenStore: openStore };
    return (
      <>
        <QualityOptions
          kind={format === 'mp4' ? 'video' : 'poster'}
          selectedQuality={quality}
          onSelect={(selected) => !isBusy && setQuality(selected)}
        />
        {format === 'mp4' ? (
          <RenderButton {...buttonProps} request={renderRequest} onPress={exportVideo} />
        ) : (
          <PosterButton
            {...buttonProps}
            posterExport={posterExport}
            onPress={() => exportPoster(format)}
            onChooseBrands={() => chooseBrands(format)}
          />
        )}
      </>
    );
  }

  return (
    <>
      {posterExport.captureCanvas}
      <BottomSheet
        isOpen={isVisible && !lacksCredits}
        title={t(`export.${type}.title`)}
        onClose={closeOptions}
      >
        <View className="gap-4">
          <FormatOptions
            designType={type}
            selectedFormat={format}
            onSelect={(selected) => !isBusy && setFormat(selected)}
          />
          {renderChoices()}
        </View>
      </BottomSheet>
      {type === 'video' && (
        <RenderCreditsSheet
          isOpen={isVisible && lacksCredits}
          onOpenStore={openStore}
          onClose={renderRequest.reset}
        />
      )}
      {allBrands && <AllBrandsFlow state={allBrands} onChange={setAllBrands} onStart={onStart} />}
      {posterResult && <PosterResultSheet state={posterResult} onChange={setPosterResult} />}
      {renderSheet && (
        <ExportSheet
          state={renderSheet}
          onChange={setRenderSheet}
          onOpenMyDesigns={() =>
            navigation.dispatch(StackActions.popTo('MainTabs', { screen: 'MyDesigns' }))
          }
        />
      )}
    </>
  );
}
