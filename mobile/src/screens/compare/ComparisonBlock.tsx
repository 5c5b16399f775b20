import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Badge } from "@/components/base/Badge";
import { Block } from "@/components/base/Card";
import { Txt } from "@/components/base/Txt";
import { useWords } from "@/hooks/useWords";
import { layout, round, space, themed } from "@/theme";
import type { Cell, Section } from "./comparison";

/** Fits "10.736,44 €". Where the columns cannot be this wide, the table scrolls sideways. */
const COLUMN_WIDTH = 90;

const useStyles = themed((palette) => ({
  bleed: { marginHorizontal: -space.small },
  track: { flexGrow: 1 },
  table: { flexGrow: 1, gap: space.small },
  head: { backgroundColor: palette.tint, borderRadius: round.inset, paddingVertical: space.small },
  cells: { flexDirection: "row" },
  cell: { flex: 1, minWidth: 0, gap: space.hair, alignItems: "flex-start", paddingLeft: space.small },
  label: { paddingLeft: space.small },
  divided: { borderTopWidth: 1, borderTopColor: palette.border, paddingTop: space.small },
  text: { maxWidth: "100%" },
}));

function CellView({ cell, column, main }: { cell: Cell; column: string; main?: boolean }): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  const { text, note, missing, highest } = cell;
  const spoken = [column, text, note, highest && t("compare.highest")].filter(Boolean).join(", ");
  return (
    <View accessible role="group" aria-label={spoken} style={styles.cell}>
      <Txt
        kind={missing ? "caption" : main ? "figure" : "label"}
        ink={missing ? "muted" : main ? "accent" : "text"}
        style={styles.text}
      >
        {text}
      </Txt>
      {note ? (
        <Txt kind="caption" ink="muted" style={styles.text}>
          {note}
        </Txt>
      ) : null}
      {highest && <Badge tone="success" label={t("compare.highest")} />}
    </View>
  );
}

/** A column for each post. A row's label goes above its cells, which leaves them the whole width of a phone. */
export function ComparisonBlock({ section, columns }: { section: Section; columns: string[] }): ReactElement {
  const styles = useStyles();
  const width = columns.length * COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Block title={section.title}>
      {section.rows.length > 0 && (
        <ScrollView horizontal tabIndex={0} style={styles.bleed} contentContainerStyle={styles.track}>
          <View style={[styles.table, { width }]}>
            <View style={[styles.cells, styles.head]}>
              {columns.map((column) => (
                <View key={column} style={styles.cell}>
                  <Txt kind="label" ink="accent" style={styles.text}>
                    {column}
                  </Txt>
                </View>
              ))}
            </View>
            {section.rows.map(({ label, cells, main }, row) => (
              <View key={label} style={[layout.tight, row > 0 && styles.divided]}>
                <Txt kind="caption" ink="muted" style={styles.label}>
                  {label}
                </Txt>
                <View style={styles.cells}>
                  {cells.map((cell, at) => (
                    <CellView key={columns[at]} cell={cell} column={columns[at] ?? ""} main={main} />
                  ))}
                </View>
              </View>
            ))}
          </View>
        </ScrollView>
      )}
      {section.notes.map((note) => (
        <Txt key={note} kind="caption" ink="muted">
          {note}
        </Txt>
      ))}
    </Block>
  );
}
