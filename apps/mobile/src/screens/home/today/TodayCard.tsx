import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { hasErrorCode } from '../../../api/apiError';
import type { DailyPoster } from '../../../api/types';
import { TemplatePreview } from '../../../components/catalog/TemplatePreview';
import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/controls/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { PosterCanvas } from '../../../components/poster/PosterCanvas';
import { ErrorNotice } from '../../../components/structure/ErrorNotice';
import { Skeleton } from '../../../components/structure/Skeleton';
import { useAccount } from '../../../hooks/useAppContext';
import { useActiveBrandKit, useNewDesignBrandKitId } from '../../../hooks/useBrandKits';
import { formatWeekdayDate } from '../../../i18n/dates';
import { getLocalName } from '../../../i18n/names';
import { colors, radii, shadows } from '../../../theme/tokens';
import { SampleOfferSheet } from './SampleOfferSheet';
import { findTodayDraft } from './selectDrafts';
import { useTodayShare } from './useTodayShare';

const CARD_PADDING = 12;
const POSTER_ASPECT_RATIO = 4 / 5;
const POSTER_WINDOW_FRACTION = 0.44;
const MAX_POSTER_WIDTH = 190;

function usePosterWidth(): number {
  return Math.min(
    Math.round(useWindowDimensions().width * POSTER_WINDOW_FRACTION),
    MAX_POSTER_WIDTH,
  );
}

export function TodayCardSkeleton() {
  const height = usePosterWidth() / POSTER_ASPECT_RATIO + 2 * CARD_PADDING;
  return <Skeleton style={{ height, borderRadius: radii.banner }} />;
}

type TodayCardProps = { poster: DailyPoster };

/** Once the poster has been edited or shared today, the card shows and shares that draft. */
export function TodayCard({ poster: { date, occasion, template } }: TodayCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const width = usePosterWidth();
  const brand = useActiveBrandKit();
  const brandKitId = useNewDesignBrandKitId();
  const draft = useStore(useAccount().drafts, ({ records }) =>
    findTodayDraft(records, template, brandKitId, date),
  );
  const share = useTodayShare(template.id, draft);
  const title = occasion ? getLocalName(occasion) : (draft?.title ?? template.title);
  const dateText = formatWeekdayDate(date);

  function openEditor(opensQuickEdit: boolean): void {
    share.cancelShare();
    const design = draft ? { designId: draft.id } : { templateId: template.id };
    navigation.navigate('Editor', { ...design, opensQuickEdit });
  }

  return (
    <>
      <View
        className="flex-row gap-3.5 overflow-hidden rounded-banner"
        style={{ padding: CARD_PADDING }}
      >
        <LinearGradient
          colors={[colors.celebration, colors.accentSubtle, colors.secondarySubtle]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <Touchable
          aria-label={t('home.today.open')}
          className="self-center rounded-thumbnail"
          style={shadows.medium}
          onPress={() => openEditor(false)}
        >
          {draft ? (
            <View className="overflow-hidden rounded-thumbnail">
              <PosterCanvas
                key={draft.id}
                document={draft.layersJson}
                brand={brand}
                width={width}
              />
            </View>
          ) : (
            <TemplatePreview template={template} brand={brand} width={width} />
          )}
        </Touchable>
        <View className="flex-1 justify-between gap-2.5">
          <View className="gap-1 pt-1">
            <Text role="heading" variant="label" color="accentText">
              {t('home.today.title')}
            </Text>
            <Text variant="heading" numberOfLines={3}>
              {title}
            </Text>
            <Text variant="detail" color="textSecondary">
              {occasion?.isDateApproximate
                ? t('templates.approximateDate', { date: dateText })
                : dateText}
            </Text>
          </View>
          <View className="gap-1.5">
            <Button
              label={t('home.today.share')}
              accessibilityLabel={t('home.today.shareLabel')}
              icon="share-android"
              isCompact
              isLoading={share.isSharing}
              onPress={share.requestShare}
            />
            <Button
              label={t('home.today.edit')}
              accessibilityLabel={t('home.today.editLabel')}
              icon="edit-pencil"
              variant="secondary"
              isCompact
              onPress={() => openEditor(true)}
            />
          </View>
        </View>
      </View>
      {share.error && (
        <ErrorNotice
          message={t(
            hasErrorCode(share.error, 'unreachable')
              ? 'export.poster.imagesUnavailable'
              : 'home.today.shareFailed',
          )}
        />
      )}
      <SampleOfferSheet
        isOpen={share.needsConfirmation}
        template={template}
        onShare={share.confirmShare}
        onEdit={() => openEditor(true)}
        onClose={share.cancelShare}
      />
      {share.captureCanvas}
    </>
  );
}
