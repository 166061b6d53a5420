import { useRef, useState } from 'react';

export type DraggedValue = {
  value: number;
  drag: (value: number) => void;
  release: () => void;
};

/** Holds a control's value during a gesture, so that the design changes once, on release. */
export function useDraggedValue(value: number, onCommit: (value: number) => void): DraggedValue {
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  // `release` can follow `drag` before React has rendered.
  const latestValue = useRef<number | null>(null);

  function setValue(newValue: number | null): void {
    latestValue.current = newValue;
    setDraggedValue(newValue);
  }

  function release(): void {
    if (latestValue.current !== null) {
      onCommit(latestValue.current);
      setValue(null);
    }
  }

  return { value: draggedValue ?? value, drag: setValue, release };
}
