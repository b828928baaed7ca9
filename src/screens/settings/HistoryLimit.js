import pluralize from "pluralize";
import { useState } from "react";
import { useStore } from "zustand";

import { Confirmation } from "../../components/Confirmation.js";
import { Overlay } from "../../components/Overlay.js";
import { Segments } from "../../components/Segments.js";
import { useStores } from "../../state/context.js";
import { beyondLimit } from "../../state/history.js";
import { HISTORY_LIMITS } from "../../storage/format.js";

/** Asks before a lower limit deletes entries. */
export function HistoryLimit() {
  const { history, settings } = useStores();
  const limit = useStore(settings, (state) => state.historyLimit);
  const entries = useStore(history, (state) => state.records);
  const [proposed, propose] = useState(null);
  const lossAt = (value) => beyondLimit(entries, value).length;
  const close = () => propose(null);

  async function apply(historyLimit) {
    close();
    if ((await settings.update({ historyLimit })) && historyLimit < limit)
      await history.trim(historyLimit);
  }

  return (
    <>
      <Segments
        label="History limit"
        values={HISTORY_LIMITS}
        value={limit}
        onChange={(value) =>
          value < limit && lossAt(value) > 0 ? propose(value) : apply(value)
        }
      />
      {proposed !== null && (
        <Overlay title={`Keep only ${proposed}?`} onClose={close}>
          <Confirmation
            message={`This deletes the oldest ${pluralize("entry", lossAt(proposed), true)} for good. Bookmarked entries stay.`}
            action="Delete"
            onConfirm={() => apply(proposed)}
            onCancel={close}
          />
        </Overlay>
      )}
    </>
  );
}
