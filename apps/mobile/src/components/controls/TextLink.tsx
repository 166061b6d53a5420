import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type TextLinkProps = {
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
  onPress: () => void;
};

/** A button without padding at its sides, so that its text lines up with the content. */
export function TextLink({ label, icon, accessibilityLabel = label, onPress }: TextLinkProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      className="min-h-touch min-w-touch shrink flex-row items-center gap-1"
      onPress={() => onPress()}
    >
      {icon && <Icon name={icon} size={18} color="secondary" strokeWidth={2.2} />}
      <Text variant="bodyStrong" color="secondary" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
