import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioRow } from '../../components/controls/RadioRow';
import { Text } from '../../components/controls/Text';
import { BottomSheet } from '../../components/structure/BottomSheet';

// prettier-ignore
const CALLING_CODES = [
  '91', '971', '966', '974', '965', '968', '973', '65', '60', '977', '94', '44', '1', '61',
] as const;

type CallingCodeSheetProps = {
  isOpen: boolean;
  selectedCallingCode: string;
  onSelect: (callingCode: string) => void;
  onClose: () => void;
};

export function CallingCodeSheet(props: CallingCodeSheetProps) {
  const { isOpen, selectedCallingCode, onSelect, onClose } = props;
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('signIn.country.title')}
      subtitle={t('signIn.country.subtitle')}
      onClose={onClose}
    >
      <View role="radiogroup" className="gap-2">
        {CALLING_CODES.map((callingCode) => {
          const name = t(`signIn.country.names.${callingCode}`);
          return (
            <RadioRow
              key={callingCode}
              label={`${name} +${callingCode}`}
              isSelected={callingCode === selectedCallingCode}
              onSelect={() => {
                onSelect(callingCode);
                onClose();
              }}
            >
              <View className="min-w-14 items-center rounded-full bg-surfaceInset px-2 py-1.5">
                <Text variant="label">{`+${callingCode}`}</Text>
              </View>
              <Text variant="field" className="flex-1">
                {name}
              </Text>
            </RadioRow>
          );
        })}
      </View>
    </BottomSheet>
  );
}
