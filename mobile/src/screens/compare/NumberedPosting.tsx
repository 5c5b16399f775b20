import type { Posting } from "@destinos/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Touch } from "@/components/base/Touch";
import { Txt } from "@/components/base/Txt";
import { openPosting } from "@/components/PostingCard";
import { useWords } from "@/hooks/useWords";
import { layout, round, size, space, themed } from "@/theme";

const useStyles = themed((palette) => ({
  link: { flexDirection: "row", alignItems: "center", flex: 1, gap: space.gap },
  number: {
    minWidth: size.largeIcon,
    padding: space.tiny,
    borderRadius: round.badge,
    backgroundColor: palette.accent,
  },
}));

/** Lets "Agregado/Agregada" wrap at its slash, and not in the middle of a word. */
const breakable = (name: string): string => name.replaceAll("/", "/\u200b");

/** A posting's place in a short list, and a link to it. */
export function NumberedPosting({ posting, place }: { posting: Posting; place: number }): ReactElement {
  const styles = useStyles();
  const { country } = useWords();
  return (
    <Touch role="link" onPress={() => openPosting(posting.id)} style={styles.link}>
      <View style={styles.number}>
        <Txt kind="label" ink="onAccent" style={layout.centred}>
          {place}
        </Txt>
      </View>
      <View style={layout.grow}>
        <Txt kind="title">{`${posting.city}, ${country(posting)}`}</Txt>
        <Txt kind="caption" ink="muted">
          {breakable(posting.postName)}
        </Txt>
      </View>
    </Touch>
  );
}
