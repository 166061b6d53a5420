import { useEffect, useMemo, useState } from 'react';

import { reportError } from '../services/crashReporting';
import {
  computeWithKnownWidths,
  computeWithMeasurements,
  type MeasuredComputation,
} from '../state/textMeasurements';

/**
 * Returns the result of the memoized `compute`. While its words are being measured, returns the
 * previous result, or null if there is none.
 */
export function useMeasuredValue<TValue>(compute: MeasuredComputation<TValue>): TValue | null {
  const attempt = useMemo(() => computeWithKnownWidths(compute), [compute]);
  const isMeasured = attempt.missingSamples.length === 0;
  const [lastValue, setLastValue] = useState(isMeasured ? attempt.value : null);
  if (isMeasured && lastValue !== attempt.value) {
    setLastValue(attempt.value);
  }

  useEffect(() => {
    if (isMeasured) {
      return undefined;
    }
    let isCurrent = true;
    computeWithMeasurements(compute).then((value) => {
      if (isCurrent) {
        setLastValue(value);
      }
    }, reportError);
    return () => {
      isCurrent = false;
    };
  }, [compute, isMeasured]);

  return isMeasured ? attempt.value : lastValue;
}
