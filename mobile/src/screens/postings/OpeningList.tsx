import type { Catalogue, ServiceInfo } from "@destinos/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { FIRST_CARDS } from "@/components/layout/CardList";
import { PageTitle } from "@/components/layout/Page";
import { PostingLink } from "@/components/PostingCard";
import { withIndex } from "@/hooks/useCatalogue";
import { useToday } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";
import { layout, size, space, usePalette } from "@/theme";
import { ModeStrip } from "../ModeStrip";
import { OpenNow } from "./OpenNow";
import { ResultsCount } from "./ResultsBar";

/** The room that PostingsScreen's controls take, so that the cards stay where they are when it comes. */
const BUTTON = { width: size.touch, height: size.touch };
const SEARCH_AND_CHIPS = { height: size.control + space.gap + size.touch };
const RESULT_ACTIONS = { height: size.control };

interface Props {
  catalogue: Catalogue;
  info: ServiceInfo | undefined;
}

/** The top of the unfiltered Postings screen, without its controls. It needs no router, so it can be drawn before one starts. */
export function OpeningList({ catalogue, info }: Props): ReactElement {
  const { t } = useWords();
  const { search } = withIndex(catalogue);
  const { items, total } = search.search({ limit: FIRST_CARDS }, { today: useToday(), go: false });
  return (
    <View style={[layout.fill, { backgroundColor: usePalette().ground }]}>
      <ModeStrip info={info} />
      <View style={layout.page}>
        <PageTitle
          title={t("tabs.index")}
          subtitle={t("postings.subtitle")}
          action={<View style={BUTTON} />}
        />
        <OpenNow catalogue={catalogue} onShowOpen={() => router.navigate("/?open=true")} />
        <View style={SEARCH_AND_CHIPS} />
        <View style={layout.spread}>
          <ResultsCount count={total} sort="city" />
          <View style={RESULT_ACTIONS} />
        </View>
        {items.map((posting) => (
          <PostingLink key={posting.id} posting={posting} />
        ))}
      </View>
    </View>
  );
}
