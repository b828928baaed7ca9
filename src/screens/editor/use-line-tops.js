// Where each line of a wrapping input starts. An input reports nothing about
// its lines, so those that may wrap are laid out again, unseen, and measured.

import { useMemo, useState } from "react";

import { TextProbes } from "./TextProbes.js";
import { columnsOf } from "../../components/code/metrics.js";

const PROBES_AT_ONCE = 40;

// Android rounds each row up to a whole pixel, which adds up over a long text,
// so the height of a row is measured too.
const RULER_ROWS = 50;
const RULER = [Array(RULER_ROWS).fill("0").join("\n")];

/**
 * @returns {{ tops: number[], probes: import("react").ReactNode }} `tops` ends
 *   with the total height. `probes` must be rendered.
 */
export function useLineTops(lines, width, metrics) {
  const [rowHeight, setRowHeight] = useState(metrics.lineHeight);
  const [measured, setMeasured] = useState(null);
  const setting = `${width} ${metrics.lineHeight} ${rowHeight}`;

  const { tops, known, unknown } = useMemo(() => {
    const rowsByLine =
      measured?.setting === setting ? measured.rowsByLine : null;
    const columns = Math.max(1, Math.floor(width / metrics.charWidth));
    const layout = { tops: [0], known: [], unknown: [] };
    let total = 0;
    for (const line of lines) {
      let rows = 1;
      if (width > 0 && columnsOf(line) >= columns) {
        rows = rowsByLine?.get(line);
        if (rows) layout.known.push([line, rows]);
        else if (layout.unknown.length < PROBES_AT_ONCE)
          layout.unknown.push(line);
      }
      total += rows ?? Math.ceil(line.length / columns);
      layout.tops.push(total * rowHeight);
    }
    return layout;
  }, [lines, width, metrics, setting, measured, rowHeight]);

  function record(heights) {
    const fresh = unknown.map((line, i) => [
      line,
      Math.max(1, Math.round(heights[i] / rowHeight)),
    ]);
    setMeasured({ setting, rowsByLine: new Map([...known, ...fresh]) });
  }

  const style = [metrics.textStyle, { width }];
  const probes = width > 0 && (
    <>
      <TextProbes
        texts={RULER}
        style={style}
        onHeights={([height]) => setRowHeight(height / RULER_ROWS)}
      />
      <TextProbes
        key={[setting, ...unknown].join("\n")}
        texts={unknown}
        style={style}
        onHeights={record}
      />
    </>
  );
  return { tops, probes };
}
