import type { TextStyle } from "react-native";

const light = {
  accent: "#123B5D",
  onAccent: "#FFFFFF",
  ground: "#F6F8FA",
  surface: "#FFFFFF",
  inset: "#F3F6F9",
  tint: "#E8F1F7",
  text: "#17212B",
  muted: "#5C6874",
  border: "#DDE3E8",
  outline: "#84909C",
  hero: "#123B5D",
  onHero: "#FFFFFF",
  onHeroMuted: "#C9DCEB",
  success: "#1D6B40",
  successTint: "#E7F5EC",
  warning: "#7A4E00",
  warningTint: "#FFF4D8",
  danger: "#B03030",
  dangerTint: "#FDECEC",
  star: "#B87400",
  scrim: "rgba(11, 18, 32, 0.5)",
  shadow: "0 1px 10px rgba(18, 59, 93, 0.07)",
  raised: "0 4px 12px rgba(18, 59, 93, 0.15)",
  series: ["#123B5D", "#5FB4D9", "#2E8B57", "#C78316", "#8B5CF6"],
};

export type Palette = typeof light;

/** The colours that text and icons may have. */
export const INKS = [
  "text",
  "muted",
  "accent",
  "onAccent",
  "onHero",
  "onHeroMuted",
  "success",
  "warning",
  "danger",
  "star",
] as const;
export type Ink = (typeof INKS)[number];

const dark: Palette = {
  accent: "#5FB4D9",
  onAccent: "#0B1220",
  ground: "#0B1220",
  surface: "#121A29",
  inset: "#182236",
  tint: "#14384F",
  text: "#E8EDF3",
  muted: "#9AA7B7",
  border: "#26324A",
  outline: "#64748B",
  hero: "#123B5D",
  onHero: "#FFFFFF",
  onHeroMuted: "#C9DCEB",
  success: "#62CF97",
  successTint: "#14322A",
  warning: "#F0BE62",
  warningTint: "#362C17",
  danger: "#F39090",
  dangerTint: "#3A1F27",
  star: "#F0BE62",
  scrim: "rgba(0, 0, 0, 0.6)",
  shadow: "0 1px 10px rgba(0, 0, 0, 0.2)",
  raised: "0 4px 12px rgba(0, 0, 0, 0.4)",
  series: ["#E8EDF3", "#5FB4D9", "#3FAE74", "#E2A53A", "#A78BFA"],
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export const space = { hair: 2, tiny: 4, small: 8, gap: 12, edge: 16, wide: 24 } as const;
export const round = {
  badge: 8,
  inset: 10,
  input: 12,
  button: 14,
  card: 16,
  hero: 20,
  chip: 20,
  bar: 22,
} as const;
export const size = {
  touch: 48,
  control: 50,
  icon: 22,
  smallIcon: 16,
  largeIcon: 28,
  dot: 8,
  accentBar: 3,
  chart: 132,
  page: 680,
  dialog: 420,
  skeleton: 150,
  area: 160,
} as const;

export const press = {
  scale: 0.97,
  spring: { damping: 15, stiffness: 200, mass: 0.5 },
  springInCss: { transitionDuration: "240ms", transitionTimingFunction: "cubic-bezier(0.3, 1.2, 0.5, 1)" },
} as const;

const figures: TextStyle = { fontVariant: ["tabular-nums"] };

export const typeScale = {
  screen: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
  section: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
  title: { fontSize: 15, lineHeight: 20, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  caption: { fontSize: 12, lineHeight: 16 },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: "600" },
  figure: { fontSize: 15, lineHeight: 21, fontWeight: "600", ...figures },
  amount: { fontSize: 19, lineHeight: 24, fontWeight: "700", ...figures },
  hero: { fontSize: 26, lineHeight: 32, fontWeight: "700", ...figures },
} satisfies Record<string, TextStyle>;
