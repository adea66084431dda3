import type { ReactElement } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';

import { fonts, useColors, type ColorName } from '@/theme';

import { baselineOf, type Drawing } from './drawing';

/** A drawing in the theme's colours. It fills its parent. */
export function Picture({ frame, shapes }: Drawing): ReactElement {
  const colors = useColors();
  const ink = (name?: ColorName): string => (name ? colors[name] : 'none');
  return (
    <Svg width="100%" height="100%" viewBox={frame.join(' ')}>
      <G strokeLinecap="round" strokeLinejoin="round">
        {shapes.map((shape, index) =>
          'text' in shape ? (
            <G key={index} transform={shape.transform}>
              <Text
                y={baselineOf(shape)}
                textAnchor="middle"
                fontFamily={shape.bold ? fonts.bold : fonts.regular}
                fontSize={shape.size}
                fill={ink(shape.fill)}
              >
                {shape.text}
              </Text>
            </G>
          ) : (
            <Path
              key={index}
              d={shape.d}
              transform={shape.transform}
              fill={ink(shape.fill)}
              stroke={ink(shape.stroke)}
              strokeWidth={shape.width}
              strokeDasharray={shape.dash}
              opacity={shape.opacity}
            />
          ),
        )}
      </G>
    </Svg>
  );
}
