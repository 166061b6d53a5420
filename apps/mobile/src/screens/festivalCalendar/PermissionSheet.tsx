import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/controls/Icon';
import { BottomSheet } from '../../components/structure/BottomSheet';
import { SheetMessage } from '../../components/structure/SheetMessage';

export type PermissionSheetProps = {
  isOpen: boolean;
  isDenied: boolean;
  onContinue: () => void;
  onOpenSettings: () => void;
  onClose: () => void;
};

/** Explains reminders before the system's prompt, and links to Settings after a denial. */
export function PermissionSheet(props: PermissionSheetProps) {
  const { isOpen, isDenied, onContinue, onOpenSettings, onClose } = props;
  const { t } = useTranslation();
  const state = isDenied ? 'blocked' : 'permission';
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <SheetMessage
        picture={
          <View className="size-28 items-center justify-center rounded-full bg-accentSubtle">
            <View className="size-20 items-center justify-center rounded-full bg-accent">
              <Icon name={isDenied ? 'bell-off' : 'bell-notification'} size={40} />
            </View>
          </View>
        }
        title={t(`festivalCalendar.${state}.title`)}
        body={t(`festivalCalendar.${state}.body`)}
      >
        {isDenied ? (
          <Button label={t('festivalCalendar.blocked.openSettings')} onPress={onOpenSettings} />
        ) : (
          <Button label={t('festivalCalendar.permission.continue')} onPress={onContinue} />
        )}
        <Button label={t('common.notNow')} variant="plain" onPress={onClose} />
      </SheetMessage>
    </BottomSheet>
  );
}
