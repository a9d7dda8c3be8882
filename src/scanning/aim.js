/** Returns the size of the aiming frame, which is centred in `view` and always landscape. */
export function getAimSize(view) {
  const width = view.width * 0.6;
  return { width, height: Math.min(view.height * 0.7, width * 0.55) };
}

/** Returns the size in frame pixels of the centred part of `frame` that fills `view`. */
export function getVisibleSize(frame, view) {
  const scale = Math.min(frame.width / view.width, frame.height / view.height);
  return { width: Math.round(view.width * scale), height: Math.round(view.height * scale) };
}

/** Returns how far the span's centre (`offset`) and nearest point (`gap`) are from the middle. */
function measureSpan(start, end, frameLength) {
  const offset = Math.abs(start + end - frameLength) / 2;
  return { offset, gap: Math.max(0, offset - (end - start) / 2) };
}

/**
 * Lists the symbols of `frame` that show in `view` as `{code, isAimed, distance}`. A symbol is aimed
 * at if its centre is inside the aiming frame or it spans that frame's centre.
 */
export function listSightings(frame, view) {
  const visible = getVisibleSize(frame, view);
  const aim = getAimSize(visible);
  return frame.symbols.flatMap(({ code, left, top, right, bottom }) => {
    const x = measureSpan(left, right, frame.width);
    const y = measureSpan(top, bottom, frame.height);
    if (x.gap > visible.width / 2 || y.gap > visible.height / 2) {
      return [];
    }
    const isAimed =
      (x.gap === 0 || x.offset <= aim.width / 2) && (y.gap === 0 || y.offset <= aim.height / 2);
    return [{ code, isAimed, distance: Math.hypot(x.gap, y.gap) }];
  });
}
