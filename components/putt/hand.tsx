import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { colors } from '@/constants/theme';
import type { Side } from '@/lib/golf/putt';

const SIZE = 64;
const FINGER_WIDTH = 11;
const KNUCKLE_Y = 40;
/** Each fingertip's height, from the index finger, which sits beside the cup. */
const TIP_YS = [12, 7, 11, 19];
const PALM = 'M17 39v5l-7-8a4.5 4.5 0 0 0-7 5l12 17c2 3 5 5 9 5h24c8 0 13-6 13-13V39';

/** A raised hand with the fingers to aim by filled in, counted from the cup's side. */
export function Hand({ fingers, side }: { fingers: number; side: Side }): ReactElement {
  const radius = FINGER_WIDTH / 2;
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <G transform={side === 'left' ? `translate(${SIZE} 0) scale(-1 1)` : undefined}>
          <Path d={PALM} fill={colors.card} stroke={colors.outline} />
          {TIP_YS.map((tipY, index) => {
            const edge = `M${17 + index * FINGER_WIDTH} ${KNUCKLE_Y}V${tipY}a${radius} ${radius} 0 0 1`;
            const filled = fingers - index;
            return (
              <G key={tipY}>
                <Path
                  d={`${edge} ${FINGER_WIDTH} 0V${KNUCKLE_Y}`}
                  fill={filled >= 1 ? colors.pine : colors.card}
                  stroke={colors.outline}
                />
                {filled === 0.5 && (
                  <Path d={`${edge} ${radius} ${-radius}V${KNUCKLE_Y}`} fill={colors.pine} />
                )}
              </G>
            );
          })}
        </G>
      </Svg>
    </View>
  );
}
