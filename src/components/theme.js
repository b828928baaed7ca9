// Every colour, spacing and text size. LOOK.md says what each is for.

export const colors = {
  screen: "#21222C",
  surface: "#282A36",
  sunken: "#191A21",
  raised: "#343746",
  selected: "#44475A",
  text: "#F8F8F2",
  secondary: "#A9B4DA",
  muted: "#8593C4",
  primary: "#BD93F9",
  valid: "#50FA7B",
  error: "#FF6E6E",
  errorWash: "#FF6E6E24",
  selection: "#BD93F966",
  scrim: "#0B0B10A0",
  pink: "#FF79C6",
  cyan: "#8BE9FD",
  yellow: "#F1FA8C",
  orange: "#FFB86C",
};

export const syntaxColors = {
  comment: colors.muted,
  string: colors.yellow,
  annotation: colors.orange,
  number: colors.primary,
  keyword: colors.pink,
  type: colors.cyan,
  function: colors.valid,
};

export const languageColors = {
  dart: colors.cyan,
  freezed: colors.pink,
  typescript: colors.valid,
  kotlin: colors.orange,
};

export const fonts = {
  regular: "JetBrainsMono-Regular",
  bold: "JetBrainsMono-Bold",
};

export const textSizes = {
  title: { fontSize: 18, lineHeight: 26 },
  body: { fontSize: 14, lineHeight: 20 },
  small: { fontSize: 12, lineHeight: 18 },
  tiny: { fontSize: 11, lineHeight: 16 },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { small: 6, control: 10, panel: 16, pill: 999 };
export const opacity = { pressed: 0.6, disabled: 0.4 };

export const TOUCH_TARGET = 44;
export const MAX_APP_WIDTH = 900;
