import type {ReactElement} from 'react';
import Svg, {Rect} from 'react-native-svg';

/** Fills its parent with equal horizontal stripes, one per entry of `fills`. */
export function Stripes({fills}: {fills: string[]}): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 1 ${fills.length}`} preserveAspectRatio="none">
      {fills.map((fill, index) => (
        <Rect key={fill} y={index} width={1} height={1} fill={fill} />
      ))}
    </Svg>
  );
}
