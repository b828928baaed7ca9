import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { EXAMPLE } from "./example.js";
import {
  excerptAround,
  fitsInput,
  readExcerpt,
  WHOLE,
  writeExcerpt,
} from "./excerpt.js";
import { JsonInput } from "./JsonInput.js";
import { LargeTextBar } from "./LargeTextBar.js";
import { Busy } from "../../components/Busy.js";
import { Button } from "../../components/Button.js";
import { CodeView } from "../../components/code/CodeView.js";
import { useCodeMetrics } from "../../components/code/metrics.js";
import { EmptyState } from "../../components/EmptyState.js";
import { colors, space } from "../../components/theme.js";
import { Toasts } from "../../components/Toasts.js";
import { useStores } from "../../state/context.js";
import { runInSlices } from "../../text/slices.js";

const MAX_KEYSTROKE_LENGTH = 100;
const ROOM_FOR_ICON = 220;
const ROOM_FOR_INVITATION = 120;

/**
 * The draft's text: an input, or for a large one the code view and, after a tap
 * there, an input over an excerpt.
 *
 * Its ref has `insert(text)`, `focusAt(offset)` and `blur()`.
 */
export function JsonPane({ ref, isFocused, onFocusChange }) {
  const { editor, transfer } = useStores();
  const { json, validation, replacements, isFormatting } = useStore(editor);
  const metrics = useCodeMetrics();
  const input = useRef(null);
  const [size, setSize] = useState(useWindowDimensions());

  // A place in the text holds only until the text is replaced.
  const [visit, setVisit] = useState(null);
  const {
    excerpt = WHOLE,
    offset,
    isHeld,
  } = visit?.replacements === replacements ? visit : {};
  const text = useMemo(() => readExcerpt(json, excerpt), [json, excerpt]);
  const isEditable = useMemo(() => isHeld || fitsInput(text), [isHeld, text]);

  const openExcerpt = useCallback(
    async (at) => {
      const state = editor.getState();
      const around = await runInSlices(excerptAround(state.json, at));
      if (editor.getState().json !== state.json) return;
      setVisit({
        excerpt: around,
        offset: at,
        replacements: state.replacements,
      });
    },
    [editor],
  );

  useImperativeHandle(ref, () => ({
    insert: (inserted) => input.current?.insert(inserted),
    blur: () => input.current?.blur(),
    focusAt(at) {
      const within = Math.min(at, json.length) - excerpt.before;
      if (isEditable && within >= 0 && within <= text.length)
        input.current.focusAt(within);
      else openExcerpt(at);
    },
  }));

  function edit(edited) {
    // Typing past the input's limit must not take the input away; a large paste may.
    const isKeystroke = edited.length - text.length <= MAX_KEYSTROKE_LENGTH;
    setVisit({ excerpt, offset, replacements, isHeld: isKeystroke });
    editor.type(writeExcerpt(json, excerpt, edited));
  }

  const isExcerpt = excerpt !== WHOLE;
  const widestGutter = metrics.gutterWidth(json.includes("\n") ? 99999 : 1);
  const columns = (size.width - widestGutter - space.lg) / metrics.charWidth;

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize(layout)
      }
      style={styles.pane}
    >
      {(isExcerpt || !isEditable) && (
        <LargeTextBar
          onDone={
            isEditable ? () => setVisit({ offset, replacements }) : undefined
          }
        />
      )}
      {isEditable ? (
        <JsonInput
          key={`${replacements} ${excerpt.before} ${excerpt.after}`}
          ref={input}
          text={text}
          paneWidth={size.width}
          firstLine={excerpt.firstLine}
          faultLine={validation.line}
          initialCursor={isExcerpt ? offset - excerpt.before : undefined}
          onChangeText={edit}
          onFocusChange={onFocusChange}
        />
      ) : (
        <CodeView
          key={replacements}
          label="JSON text"
          text={json}
          rowLength={Math.floor(columns)}
          faultOffset={validation.offset}
          initialOffset={offset}
          onPressRow={openExcerpt}
        />
      )}
      {json === "" && !isFocused && size.height >= ROOM_FOR_INVITATION && (
        <View style={[StyleSheet.absoluteFill, styles.invitation]}>
          <EmptyState
            icon={size.height >= ROOM_FOR_ICON && "clipboard"}
            title="Paste an API response"
            message="It never leaves this phone."
          >
            <Button
              label="Paste"
              aria-label="Paste from the clipboard"
              kind="accent"
              onPress={transfer.paste}
            />
            <Button
              label="Try an example"
              onPress={() => editor.load({ json: EXAMPLE })}
            />
          </EmptyState>
        </View>
      )}
      <Busy active={isFormatting} />
      <Toasts place="editor" />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    borderTopWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.surface,
  },
  invitation: { pointerEvents: "box-none" },
});
