import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { migrateDocument } from '@toran/design';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { DesignCopy } from '../../api/types';
import { useAccount } from '../../hooks/useAppContext';
import { useProfile } from '../../hooks/useProfile';
import { reportError } from '../../services/crashReporting';
import type { DraftContent } from '../../state/draftStore';
import { showToast } from '../../state/toastStore';
import { truncateTitle } from '../../validation/designTitle';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { BottomSheet } from '../structure/BottomSheet';
import { ConnectionNote } from '../structure/ConnectionNote';
import { CopyFailure } from './CopyFailure';
import { listCopyOptions, type CopyKind } from './copyOptions';
import { CopyPreview } from './CopyPreview';
import { KeptTexts } from './KeptTexts';
import { useDesignCopy } from './useDesignCopy';

type DesignCopySheetProps = {
  isOpen: boolean;
  kind: CopyKind;
  design: DraftContent;
  onClose: () => void;
};

function CopyForm({ isOpen, kind, design, onClose }: DesignCopySheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts } = useAccount();
  const options = listCopyOptions(kind, design.layersJson, useProfile().language);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const option = options[selectedIndex]!;
  const query = useDesignCopy(design, option);
  const copy = query.data;
  const hasKeptTexts = copy !== undefined && copy.keptTexts.length > 0;

  async function saveAndOpenCopy({ layersJson, keptTexts }: DesignCopy): Promise<void> {
    const id = randomUUID();
    const title = t('designCopy.copyTitle', { title: design.title, edition: option.label });
    await drafts.getState().saveDraft({
      ...design,
      id,
      title: truncateTitle(title),
      layersJson: migrateDocument(layersJson),
    });
    onClose();
    showToast(t('designCopy.created'), 'success');
    navigation.dispatch(StackActions.push('Editor', { designId: id, keptTexts }));
  }

  const creation = useMutation({
    mutationFn: saveAndOpenCopy,
    onError: (error) => {
      reportError(error);
      showToast(t('editor.saveFailed'), 'error');
    },
  });

  return (
    <View className="gap-3">
      <CopyPreview
        design={design}
        aspect={option.aspect}
        copy={copy && migrateDocument(copy.layersJson)}
        isLoading={query.isFetching}
      />
      {/* The sheet grows upwards, so a note above the options does not move them. */}
      {hasKeptTexts && <KeptTexts keptTexts={copy.keptTexts} />}
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t(`designCopy.${kind}.options`)}
        showsHorizontalScrollIndicator={false}
        className="-mx-screenInset"
        contentContainerClassName="grow justify-center gap-2 px-screenInset"
      >
        {options.map(({ label }, index) => (
          <Chip
            key={label}
            label={label}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </ScrollView>
      {query.isLoadingError ? (
        <CopyFailure error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <Button
          label={t(hasKeptTexts ? 'designCopy.kept.create' : 'designCopy.create')}
          isDisabled={!copy}
          isLoading={creation.isPending}
          // A closing sheet still receives the second tap of a double tap.
          onPress={() => isOpen && copy && creation.mutate(copy)}
        />
      )}
      {query.isPaused && <ConnectionNote />}
    </View>
  );
}

/** Previews `design` in another aspect or language, and opens that as a new draft. */
export function DesignCopySheet(props: DesignCopySheetProps) {
  const { t } = useTranslation();
  const { isOpen, kind, onClose } = props;
  return (
    <BottomSheet
      isOpen={isOpen}
      title={t(`designCopy.${kind}.title`)}
      subtitle={t('designCopy.subtitle')}
      isDraggable={false}
      onClose={onClose}
    >
      <CopyForm {...props} />
    </BottomSheet>
  );
}
