import { router, useScrollToTop } from "expo-router";
import { useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWords } from "@/hooks/useWords";
import { layout, space, themed } from "@/theme";
import { IconButton } from "../base/Button";
import { Txt } from "../base/Txt";

const useStyles = themed((palette) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.tiny,
    paddingHorizontal: space.tiny,
    backgroundColor: palette.surface,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  foot: { backgroundColor: palette.surface, borderTopWidth: 1, borderTopColor: palette.border },
  footContent: { paddingVertical: space.gap, gap: space.small },
}));

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function PageTitle({
  title,
  subtitle,
  action,
  level = 1,
}: {
  title: string;
  subtitle: string;
  action?: ReactNode;
  level?: number;
}): ReactElement {
  return (
    <View style={layout.row}>
      <View style={layout.grow}>
        <Txt role="heading" aria-level={level} kind="screen">
          {title}
        </Txt>
        <Txt ink="muted">{subtitle}</Txt>
      </View>
      {action}
    </View>
  );
}

export function Scroller(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.page}
      {...props}
    />
  );
}

interface Props {
  title: string;
  children: ReactNode;
  action?: ReactNode;
  /** Stays in view below the content. */
  foot?: ReactNode;
  closes?: boolean;
}

/** A screen above the tabs. */
export function StackPage({ title, action, foot, closes, children }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <View style={[layout.fill, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View style={styles.bar}>
        <IconButton
          icon={closes ? "close" : "arrow-back"}
          label={t(closes ? "common.close" : "common.back")}
          onPress={goBack}
        />
        <Txt role="heading" aria-level={1} kind="section" style={layout.fill}>
          {title}
        </Txt>
        {action}
      </View>
      {children}
      {foot ? (
        <View style={styles.foot}>
          <View style={[layout.page, styles.footContent]}>{foot}</View>
        </View>
      ) : null}
    </View>
  );
}
