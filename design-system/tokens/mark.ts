/** The geometry of the six-leaf rosette, shared by the in-app mark and the generated icons. */
export const MARK_VIEW_BOX = '-50 -50 100 100';
export const MARK_LEAF_PATH = 'M0 -7 C-13 -18 -13 -36 0 -49 C13 -36 13 -18 0 -7 Z';
export const MARK_LEAVES = [1, 0.88, 0.76, 0.64, 0.52, 0.4].map((opacity, index) => ({
  transform: `rotate(${index * 60})`,
  opacity,
}));
