import { Text, View } from 'react-native';

import { getFontFamily } from '../../services/fonts';
import { useMeasurementQueue } from '../../state/textMeasurements';

/** Large enough that rounding to whole pixels is below 0.5% of an em. */
const REFERENCE_FONT_SIZE = 100;
/** Wider than the longest possible word, which must not wrap. */
const CONTAINER_WIDTH = 400_000;

/** Lays out the queued words invisibly, and reports their widths. Mounted once, at the root. */
export function TextMeasurer() {
  const requests = useMeasurementQueue((state) => state.requests);
  return (
    <View aria-hidden className="absolute size-0 overflow-hidden opacity-0">
      <View style={{ width: CONTAINER_WIDTH }}>
        {requests.map(({ key, text, fontId, resolveWidth }) => (
          <Text
            key={key}
            allowFontScaling={false}
            style={{
              position: 'absolute',
              fontFamily: getFontFamily(fontId),
              fontSize: REFERENCE_FONT_SIZE,
            }}
            onLayout={({ nativeEvent }) =>
              resolveWidth(nativeEvent.layout.width / REFERENCE_FONT_SIZE)
            }
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}
