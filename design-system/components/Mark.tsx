import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import { MARK_LEAF_PATH, MARK_LEAVES, MARK_VIEW_BOX } from '../tokens/mark';

export function Mark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={MARK_VIEW_BOX}>
      {MARK_LEAVES.map((leaf) => (
        <Path key={leaf.transform} d={MARK_LEAF_PATH} fill={colors.action.fill} {...leaf} />
      ))}
    </Svg>
  );
}
