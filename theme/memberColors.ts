export const MEMBER_COLORS = [
  { name: 'pink', fill: '#FF9EC7' },
  { name: 'violet', fill: '#B9A5FF' },
  { name: 'blue', fill: '#8CC8FF' },
  { name: 'orange', fill: '#FFB088' },
  { name: 'green', fill: '#C9EE6A' },
  { name: 'yellow', fill: '#F7E27A' },
  { name: 'red', fill: '#FF7A70' },
  { name: 'white', fill: '#F2F2F2' },
] as const;

/** `name` is a key under `common:colors`. */
export type MemberColor = (typeof MEMBER_COLORS)[number];

/** The palette repeats for a `colorIndex` of 8 or more. */
export function getMemberColor(colorIndex: number): MemberColor {
  return MEMBER_COLORS[colorIndex % MEMBER_COLORS.length] ?? MEMBER_COLORS[0];
}
