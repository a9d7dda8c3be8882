import { useCallback, useEffect, useRef } from 'react';
import { spacing } from '../../../theme/index.js';

/**
 * Scrolls a scan's verdict or a refusal into view, with as much as fits of the instruction above
 * it. `onStepLayout` goes on the view that ends with the verdict.
 */
export function useVerdictScroll(verdict) {
  const scrollRef = useRef(null);
  const metrics = useRef({ viewportHeight: 0, stepHeight: 0, offset: 0 });

  const revealVerdict = useCallback(() => {
    const { viewportHeight, stepHeight, offset } = metrics.current;
    // An accepted tap leaves the scroll position, and so the tapped button, where it is.
    const isScanOrRefusal = verdict && (verdict.kind || verdict.result !== 'ok');
    const y = Math.max(0, stepHeight + spacing.lg - viewportHeight);
    if (isScanOrRefusal && viewportHeight > 0 && y !== offset) {
      scrollRef.current?.scrollTo({ y, animated: false });
    }
  }, [verdict]);
  useEffect(revealVerdict, [revealVerdict]);

  return {
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onScroll(event) {
        metrics.current.offset = event.nativeEvent.contentOffset.y;
      },
      onLayout(event) {
        metrics.current.viewportHeight = event.nativeEvent.layout.height;
      },
    },
    onStepLayout(event) {
      metrics.current.stepHeight = event.nativeEvent.layout.height;
      revealVerdict();
    },
  };
}
