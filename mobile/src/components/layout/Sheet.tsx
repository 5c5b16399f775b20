import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWords } from "@/hooks/useWords";
import { layout, round, size, space, themed } from "@/theme";
import { IconButton } from "../base/Button";
import { Txt } from "../base/Txt";

const useStyles = themed((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim, justifyContent: "flex-end", alignItems: "center" },
  sheet: {
    width: "100%",
    maxWidth: size.page,
    maxHeight: "88%",
    backgroundColor: palette.surface,
    borderTopLeftRadius: round.hero,
    borderTopRightRadius: round.hero,
    paddingHorizontal: space.edge,
    paddingTop: space.small,
    gap: space.small,
  },
  tall: { height: "88%" },
}));

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Keeps its height while its content changes. */
  tall?: boolean;
}

/** A panel over the foot of the screen. It shows for as long as it is rendered. */
export function Sheet({ title, onClose, tall, children }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View
          style={[
            styles.sheet,
            tall && styles.tall,
            { paddingBottom: useSafeAreaInsets().bottom + space.edge },
          ]}
        >
          <View style={layout.row}>
            <Txt role="heading" aria-level={2} kind="section" style={layout.fill}>
              {title}
            </Txt>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** `foot` stays in view while the rest scrolls. */
export function FormSheet({ children, foot, ...rest }: Props & { foot?: ReactNode }): ReactElement {
  return (
    <Sheet {...rest}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.stack}>
        {children}
      </ScrollView>
      {foot}
    </Sheet>
  );
}
