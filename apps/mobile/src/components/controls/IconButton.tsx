import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_CLASS_NAMES = {
  plain: '',
  outlined: 'border border-outline bg-surface',
  inset: 'bg-surfaceInset',
};

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      className={`size-touch items-center justify-center rounded-full ${VARIANT_CLASS_NAMES[variant]} ${isDisabled ? 'opacity-30' : ''}`}
      onPress={() => onPress()}
    >
      <Icon name={icon} />
    </Touchable>
  );
}
