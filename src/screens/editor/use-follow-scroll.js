import { useEffect, useRef, useState } from "react";

/** What is drawn around the view changes each time it has scrolled this far. */
const SCROLL_STEP = 400;

/** Android reports the old selection on focus, just before the tapped one. */
const SETTLE_MS = 40;

/**
 * Keeps the cursor's row in view, also as the keyboard shrinks the view. A
 * native input does that only when it scrolls by itself.
 *
 * @returns {{ scrollProps: object, from: number, to: number }} Props for the
 *   ScrollView, and the heights between which its content should be drawn.
 */
export function useFollowScroll({ cursor, bottom, rowHeight, pageHeight }) {
  const ref = useRef(null);
  const scrollY = useRef(0);
  const [step, setStep] = useState(0);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (bottom === undefined || height === 0) return undefined;
    const timer = setTimeout(() => {
      const below = bottom - scrollY.current - height;
      if (below <= 0 && bottom - rowHeight >= scrollY.current) return;
      const isJustBelow = below > 0 && below < 2 * rowHeight;
      const y = isJustBelow
        ? bottom - height
        : bottom - Math.max(rowHeight, height / 3);
      ref.current.scrollTo({ y: Math.max(0, y), animated: false });
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [cursor, bottom, rowHeight, pageHeight, height]);

  function onScroll({ nativeEvent }) {
    scrollY.current = nativeEvent.contentOffset.y;
    setStep(Math.round(scrollY.current / SCROLL_STEP));
  }

  return {
    scrollProps: {
      ref,
      onScroll,
      scrollEventThrottle: 32,
      onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
    },
    from: (step - 1) * SCROLL_STEP,
    to: (step + 1) * SCROLL_STEP + height,
  };
}
