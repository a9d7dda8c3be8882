/** The aiming frame's size as a fraction of the viewfinder's. It is centred. */
export const AIM_SIZE = { width: 0.6, height: 0.68 };

/** Returns the size in frame pixels of the centred part of `frame` that fills `view`. */
export function getVisibleSize(frame, view) {
  const scale = Math.min(frame.width / view.width, frame.height / view.height);
  return { width: Math.round(view.width * scale), height: Math.round(view.height * scale) };
}

/** Measures the span from `start` to `end` against the frame's centre, in viewfinder lengths. */
function measureSpan(start, end, frameLength, visibleLength) {
  const offset = Math.abs((start + end - frameLength) / 2) / visibleLength;
  return { offset, gap: Math.max(0, offset - (end - start) / 2 / visibleLength) };
}

/**
 * Lists the symbols of `frame` that show in `view` as `{code, isAimed, distance}`. A symbol is aimed
 * at if its centre is inside the aiming frame or it spans that frame's centre.
 */
export function listSightings(frame, view) {
  const visible = getVisibleSize(frame, view);
  return frame.symbols.flatMap(({ code, left, top, right, bottom }) => {
    const x = measureSpan(left, right, frame.width, visible.width);
    const y = measureSpan(top, bottom, frame.height, visible.height);
    if (x.gap > 0.5 || y.gap > 0.5) {
      return [];
    }
    const isAimed =
      (x.gap === 0 || x.offset <= AIM_SIZE.width / 2) &&
      (y.gap === 0 || y.offset <= AIM_SIZE.height / 2);
    return [{ code, isAimed, distance: Math.hypot(x.gap * visible.width, y.gap * visible.height) }];
  });
}
