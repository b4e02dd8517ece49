import { Platform } from "react-native";

export const colors = {
  ink: "#121212",
  white: "#FFFFFF",
  sky: "#BBDEF0",
  muted: "#5C7080",
  // `muted` falls below 4.5:1 on `sky` and `fill`.
  mutedOnTint: "#3F5261",
  border: "#E5E7EB",
  fill: "#E9E9E9",
  row: "#F2F3F5",
  track: "#85919C",
  red: "#DC3545",
  redText: "#B02A37",
  redTint: "#FBE4E6",
  yellow: "#FFC107",
  yellowTint: "#FFF1C2",
  greenTint: "#D6F2DD",
  scrim: "rgba(18, 18, 18, 0.45)",
};

export const fonts = {
  regular: "Roboto_400Regular",
  medium: "Roboto_500Medium",
  bold: "Roboto_700Bold",
};

const typeStyle = (fontFamily, fontSize, lineHeight, color = colors.ink) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
});

export const text = {
  display: typeStyle(fonts.bold, 30, 36),
  title: typeStyle(fonts.bold, 21, 28),
  subtitle: typeStyle(fonts.regular, 16, 23, colors.muted),
  heading: typeStyle(fonts.bold, 16, 22),
  body: typeStyle(fonts.regular, 16, 22),
  label: typeStyle(fonts.medium, 14, 19),
  detail: typeStyle(fonts.regular, 14, 19, colors.muted),
  tag: typeStyle(fonts.medium, 12, 16),
  caption: typeStyle(fonts.regular, 12, 16, colors.muted),
};

export const radius = { tag: 6, field: 10, card: 12, bubble: 18, pill: 999 };

export const spacing = { xs: 4, sm: 8, md: 12, gutter: 15, lg: 20, xl: 28 };

export const sizes = {
  target: 44,
  control: 52,
  // Large phones are wider than the preview's column, and must be filled.
  column: Platform.select({ web: 430, default: 600 }),
};

export const effects = {
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
  shadow: { boxShadow: "0 2px 8px rgba(18, 18, 18, 0.08)" },
};
