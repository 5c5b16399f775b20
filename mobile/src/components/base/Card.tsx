import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { layout, round, size, space, themed } from "@/theme";
import { Touch, type TouchProps } from "./Touch";
import { Txt } from "./Txt";

const useStyles = themed((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: round.card,
    padding: space.edge,
    gap: space.gap,
    boxShadow: palette.shadow,
  },
  bar: {
    position: "absolute",
    left: 0,
    top: space.edge,
    bottom: space.edge,
    width: size.accentBar,
    borderRadius: size.accentBar,
    backgroundColor: palette.accent,
    opacity: 0.35,
  },
  strip: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.gap,
    backgroundColor: palette.inset,
    borderRadius: round.inset,
    paddingVertical: space.small,
    paddingHorizontal: space.gap,
  },
  figure: { flexGrow: 1, maxWidth: "100%" },
  lastFigure: { alignItems: "flex-end" },
}));

const useDetailStyles = themed((palette) => ({
  hero: { backgroundColor: palette.hero, borderRadius: round.hero, padding: space.edge, gap: space.tiny },
  value: { flexShrink: 1, flexGrow: 1, textAlign: "right" },
}));

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[useStyles().card, style]} />;
}

/** A list's card, with the accent bar. */
export function LinkCard({
  children,
  style,
  ...rest
}: Omit<TouchProps, "children"> & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Touch role="link" {...rest} style={[styles.card, style]}>
      <View style={styles.bar} />
      {children}
    </Touch>
  );
}

export function Heading({ children }: { children: string }): ReactElement {
  return (
    <Txt role="heading" aria-level={2} kind="section">
      {children}
    </Txt>
  );
}

export function Block({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <Heading>{title}</Heading>
      {children}
    </Card>
  );
}

/** Opens a detail with its main value. A `quiet` value is a sentence in its place. */
export function HeroCard({
  label,
  value,
  quiet,
  notes = [],
}: {
  label: string;
  value: string;
  quiet?: boolean;
  notes?: (string | false | null | undefined)[];
}): ReactElement {
  return (
    <View style={useDetailStyles().hero}>
      <Txt kind="label" ink="onHeroMuted">
        {label}
      </Txt>
      <Txt kind={quiet ? "section" : "hero"} ink="onHero" aria-live="polite">
        {value}
      </Txt>
      {notes.map(
        (note) =>
          note && (
            <Txt key={note} kind="caption" ink="onHeroMuted">
              {note}
            </Txt>
          ),
      )}
    </View>
  );
}

/** The inset strip of a card. The last figure is the one that matters most. */
export function FigureStrip({
  figures,
}: {
  figures: { label: string; value: string; strong?: boolean }[];
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value, strong }, index) => (
        <View key={label} style={[styles.figure, index === figures.length - 1 && styles.lastFigure]}>
          <Txt kind="caption" ink="muted">
            {label}
          </Txt>
          <Txt kind={strong ? "amount" : "figure"} ink={strong ? "accent" : "text"}>
            {value}
          </Txt>
        </View>
      ))}
    </View>
  );
}

export function Fact({
  label,
  value,
  note,
  marker,
}: {
  label: string;
  value: string;
  note?: string | false;
  marker?: ReactNode;
}): ReactElement {
  return (
    <View style={layout.tight}>
      <View style={layout.spread}>
        <View style={[layout.row, layout.shrink]}>
          {marker}
          <Txt ink="muted" style={layout.shrink}>
            {label}
          </Txt>
        </View>
        <Txt kind="figure" style={useDetailStyles().value}>
          {value}
        </Txt>
      </View>
      {note ? (
        <Txt kind="caption" ink="muted">
          {note}
        </Txt>
      ) : null}
    </View>
  );
}
