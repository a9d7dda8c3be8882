import { useCallback, useEffect, useRef } from 'react';
import { spacing } from '../../../theme/index.js';

/**
 * After a scan, a refusal or a change of `step`, keeps the verdict in view with as much as fits of
 * the instruction above it. Any other tap leaves the scroll position, and so its button, in place.
 * `onStepLayout` goes on the view that ends with the verdict.
 */
export function useStepScroll(step, verdict) {
  const scrollRef = useRef(null);
  const state = useRef({ step, isFollowing: false, viewportHeight: 0, stepHeight: 0, offset: 0 });

  const updateState = useCallback(changes => {
    const { isFollowing, viewportHeight, stepHeight, offset } = Object.assign(
      state.current,
      changes,
    );
    const y = Math.max(0, stepHeight + spacing.lg - viewportHeight);
    if (isFollowing && viewportHeight > 0 && y !== offset) {
      scrollRef.current?.scrollTo({ y, animated: false });
    }
  }, []);

  useEffect(() => {
    const isScanOrRefusal = Boolean(verdict && (verdict.kind || verdict.result !== 'ok'));
    updateState({
      step,
      isFollowing: isScanOrRefusal || (Boolean(verdict) && step !== state.current.step),
    });
  }, [step, verdict, updateState]);

  const scrollToTop = useCallback(() => {
    updateState({ isFollowing: false });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [updateState]);

  return {
    scrollToTop,
    onStepLayout: event => updateState({ stepHeight: event.nativeEvent.layout.height }),
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onLayout: event => updateState({ viewportHeight: event.nativeEvent.layout.height }),
      onScroll(event) {
        state.current.offset = event.nativeEvent.contentOffset.y;
      },
    },
  };
}
