import { useMemo } from "react";
import { PixelRatio } from "react-native";
import { useStore } from "zustand";

import { useStores } from "../../state/context.js";
import { colors, fonts, space } from "../theme.js";

/** Every glyph of JetBrains Mono is 0.6 em wide. */
const ADVANCE = 0.6;

/** The sizes that code is laid out with, at the user's font size. */
export function useCodeMetrics() {
  const fontSize = useStore(useStores().settings, (state) => state.fontSize);
  return useMemo(() => {
    const lineHeight = Math.round(fontSize * 1.5);
    // At most this: Android rounds the font size, then each advance, to whole pixels.
    const density = PixelRatio.get();
    const advance = Math.ceil(fontSize * density) * ADVANCE;
    const charWidth = Math.max(advance, Math.round(advance)) / density;
    return {
      lineHeight,
      charWidth,
      gutterWidth: (lastLine) =>
        Math.ceil(Math.max(2, String(lastLine).length) * charWidth) +
        space.lg +
        space.md,
      textStyle: {
        fontFamily: fonts.regular,
        fontSize,
        lineHeight,
        color: colors.text,
        includeFontPadding: false,
      },
    };
  }, [fontSize]);
}

/** The most columns that a line can take: eight for a tab, two for what is not ASCII. */
export function columnsOf(line) {
  let columns = line.length;
  for (const wide of line.match(/[^ -~]/g) ?? [])
    columns += wide === "\t" ? 7 : 1;
  return columns;
}
