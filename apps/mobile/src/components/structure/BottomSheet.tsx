import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { colors, durations, radii, SCRIM_OPACITY } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { Text } from '../controls/Text';
import { ModalContainer } from './ModalContainer';

type BottomSheetProps = {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
  /** Adds a heading with a close button. */
  title?: string;
  subtitle?: string;
  /** Drawn from the sheet's top edge, behind the content. */
  decoration?: ReactNode;
  /** Pass false when the content has its own drag gesture. Defaults to true. */
  isDraggable?: boolean;
  children: ReactNode;
};

const TOP_MARGIN = 8;
const MIN_BOTTOM_PADDING = 20;
const ANIMATION = { duration: durations.sheetTransition };

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t('common.cancel')}
      accessibilityHint=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={SCRIM_OPACITY}
      style={[props.style, { backgroundColor: colors.scrim }]}
    />
  );
}

function SheetHeading({ title, subtitle, onClose }: Omit<BottomSheetProps, 'isOpen' | 'children'>) {
  const { t } = useTranslation();
  return (
    <View className="mb-4 flex-row gap-3">
      <View className="min-h-touch flex-1 justify-center gap-0.5">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
      </View>
      <IconButton icon="xmark" label={t('common.close')} variant="inset" onPress={onClose} />
    </View>
  );
}

function MountedSheet({ onDismissed, ...props }: BottomSheetProps & { onDismissed: () => void }) {
  const { isOpen, onClose, title, decoration, children } = props;
  const sheetRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const [phase, setPhase] = useState<'mounting' | 'opening' | 'open'>('mounting');

  useAnnouncement(title);
  useHardwareBack(isOpen, onClose);
  useEffect(() => sheetRef.current?.present(), []);
  // `dismiss` jams a sheet that is mounting, and can be ignored by one that is opening.
  useEffect(() => {
    if (!isOpen && phase !== 'mounting') {
      sheetRef.current?.dismiss();
    }
  }, [isOpen, phase]);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      containerComponent={ModalContainer}
      enableContentPanningGesture={props.isDraggable ?? true}
      handleComponent={null}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      style={{
        backgroundColor: colors.background,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        overflow: 'hidden',
      }}
      // Also keeps a tall sheet below the status bar when the keyboard lifts it.
      topInset={insets.top + TOP_MARGIN}
      onAnimate={(_fromIndex, toIndex) => toIndex === 0 && setPhase('opening')}
      onChange={(index) => index === 0 && setPhase('open')}
      onDismiss={onDismissed}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          className="px-screenInset"
          style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
          onAccessibilityEscape={onClose}
        >
          {decoration}
          <View className="mb-3.5 mt-2.5 h-[5px] w-10 self-center rounded-full bg-sheetHandle" />
          {title !== undefined && <SheetHeading {...props} />}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A modal sheet as tall as its content, which scrolls when it exceeds the screen. */
export function BottomSheet(props: BottomSheetProps) {
  // The sheet stays mounted until its closing animation has ended.
  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) {
    setIsMounted(true);
  }

  // The closing animation calls the `handleDismissed` of the render before it started.
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });

  function handleDismissed(): void {
    setIsMounted(false);
    if (latestProps.current.isOpen) {
      latestProps.current.onClose();
    }
  }

  return isMounted ? <MountedSheet {...props} onDismissed={handleDismissed} /> : null;
}
