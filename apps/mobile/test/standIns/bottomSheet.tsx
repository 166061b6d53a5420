import type { BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

type ModalProps = Pick<BottomSheetModalProps, 'onDismiss'> & {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  onChange?: (index: number) => void;
  children: ReactNode;
};

/** Renders its content only while presented. `fireEvent(dialog, 'dismiss')` is a swipe down. */
export function BottomSheetModal({ ref, onChange, onDismiss, children }: ModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => {
      setIsPresented(true);
      onChange?.(0);
    },
    dismiss: () => {
      setIsPresented(false);
      onDismiss?.();
    },
  }));
  return isPresented ? children : null;
}
