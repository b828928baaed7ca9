import { useState } from "react";

import { TextProbes } from "./TextProbes.js";

/**
 * How far down the input the cursor's row ends: where its line starts, plus the
 * height of that line up to the cursor.
 *
 * @param {number | undefined} offset
 * @returns {{ bottom?: number, probe?: import("react").ReactNode }} `probe` must be rendered.
 */
export function useCursorBottom(text, offset, tops, textStyle) {
  const [measured, setMeasured] = useState(null);
  if (offset === undefined) return {};

  const above = text.slice(0, offset).split("\n");
  const line = above.length - 1;
  const isOneRow = tops[line + 1] - tops[line] < textStyle.lineHeight * 1.5;
  if (isOneRow) return { bottom: tops[line + 1] };

  const lead = `${above[line]}.`;
  if (measured?.lead === lead) return { bottom: tops[line] + measured.height };
  return {
    probe: (
      <TextProbes
        key={lead}
        texts={[lead]}
        style={textStyle}
        onHeights={([height]) => setMeasured({ lead, height })}
      />
    ),
  };
}
