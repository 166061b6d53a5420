import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/controls/Icon';
import { Text } from '../../../components/controls/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { BottomSheet } from '../../../components/structure/BottomSheet';
import { ListGroup } from '../../../components/structure/ListRow';
import { hasLoadFailed, LoadFailure } from '../../../components/structure/LoadFailure';
import { Skeleton, SkeletonGroup } from '../../../components/structure/Skeleton';
import { useMusicTracks } from '../../../hooks/useMusic';
import { useProfile } from '../../../hooks/useProfile';
import { groupTracks } from './musicMoods';
import { SelectionMark, TrackRow } from './TrackRow';
import { useTrackPreview } from './useTrackPreview';

type NoMusicRowProps = { isSelected: boolean; onPress: () => void };

function NoMusicRow({ isSelected, onPress }: NoMusicRowProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-label={t('video.music.none')}
      aria-checked={isSelected}
      className="min-h-16 flex-row items-center gap-3 bg-surface pl-3 pr-4"
      onPress={onPress}
    >
      <View className="size-touch items-center justify-center rounded-full bg-surfaceInset">
        <Icon name="sound-off" size={20} />
      </View>
      <Text variant="bodyStrong" className="flex-1">
        {t('video.music.none')}
      </Text>
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

type MusicSheetProps = {
  isOpen: boolean;
  selectedTrackId: string | null;
  onSelect: (trackId: string | null) => void;
  onClose: () => void;
};

export function MusicSheet({ isOpen, selectedTrackId, onSelect, onClose }: MusicSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPremium } = useProfile();
  const query = useMusicTracks();
  const trackPreview = useTrackPreview(isOpen);

  function openStore(): void {
    onClose();
    navigation.navigate('Store');
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('video.music.title')}
      subtitle={t('video.music.subtitle')}
      onClose={onClose}
    >
      <ListGroup>
        <NoMusicRow isSelected={selectedTrackId === null} onPress={() => onSelect(null)} />
      </ListGroup>
      {hasLoadFailed(query) && <LoadFailure query={query} />}
      {query.isLoading && (
        <SkeletonGroup className="mt-5 gap-2">
          {[0, 1, 2, 3].map((index) => (
            <Skeleton key={index} style={{ height: 64 }} />
          ))}
        </SkeletonGroup>
      )}
      {groupTracks(query.data ?? []).map(({ name, tracks }) => (
        <View key={name} className="mt-5 gap-2">
          <Text role="heading" variant="label" className="px-1">
            {t(`video.music.groups.${name}`)}
          </Text>
          <ListGroup>
            {tracks.map((track) => {
              const isLocked = track.tier === 'premium' && !isPremium;
              return (
                <TrackRow
                  key={track.id}
                  track={track}
                  isSelected={track.id === selectedTrackId}
                  isLocked={isLocked}
                  trackPreview={trackPreview}
                  onPress={isLocked ? openStore : () => onSelect(track.id)}
                />
              );
            })}
          </ListGroup>
        </View>
      ))}
    </BottomSheet>
  );
}
