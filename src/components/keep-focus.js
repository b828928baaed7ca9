/** View props under which a mouse press leaves the focus in the input, as a touch does. */
export const keepFocus = { onMouseDown: (event) => event.preventDefault() };
