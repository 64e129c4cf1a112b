export interface Size {
  width: number;
  height: number;
}

/** How far content that is fitted into `frame` and enlarged by `scale` can move from the centre. */
export function getPanLimits(frame: Size, content: Size, scale: number): { x: number; y: number } {
  'worklet';
  const fittedScale = Math.min(frame.width / content.width, frame.height / content.height);
  return {
    x: Math.max(0, (content.width * fittedScale * scale - frame.width) / 2),
    y: Math.max(0, (content.height * fittedScale * scale - frame.height) / 2),
  };
}
