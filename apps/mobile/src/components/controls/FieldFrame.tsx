import type { ReactNode } from 'react';
import { View } from 'react-native';

type FieldFrameProps = {
  isFocused: boolean;
  hasError: boolean;
  children: ReactNode;
  className?: string;
};

/** The outlined box of a field. The outline is an overlay, so its width never moves the content. */
export function FieldFrame({ isFocused, hasError, children, className = '' }: FieldFrameProps) {
  const normalColorClassName = isFocused ? 'border-textPrimary' : 'border-outlineInput';
  const colorClassName = hasError ? 'border-error' : normalColorClassName;
  const widthClassName = isFocused ? 'border-2' : 'border';
  return (
    <View className={`min-h-14 rounded-input bg-surface ${className}`}>
      {children}
      <View
        className={`pointer-events-none absolute inset-0 rounded-input ${widthClassName} ${colorClassName}`}
      />
    </View>
  );
}
