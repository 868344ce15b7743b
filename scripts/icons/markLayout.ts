/** The width and height of the view box of every mark path. */
export const VIEW_BOX_SIZE = 64;

/** The translation that centers a mark of the given `scale` in the view box. */
export function getMarkOffset(scale: number): number {
  return (VIEW_BOX_SIZE * (1 - scale)) / 2;
}
