import { useCallback, useState, type ReactElement, type ReactNode } from "react";
import { Modal, ScrollView, View } from "react-native";
import { DialogContext, type DialogRequest, type ShowDialog } from "@/hooks/useDialog";
import { useWords } from "@/hooks/useWords";
import { layout, size, space, themed } from "@/theme";
import { Button } from "../base/Button";
import { Card, Heading } from "../base/Card";
import { Txt } from "../base/Txt";

const useStyles = themed((palette) => ({
  scrim: {
    flex: 1,
    backgroundColor: palette.scrim,
    justifyContent: "center",
    alignItems: "center",
    padding: space.wide,
  },
  dialog: { width: "100%", maxWidth: size.dialog, maxHeight: "100%", padding: space.wide },
}));

function Dialog({ dialog, answer }: { dialog: DialogRequest; answer(agreed: boolean): void }): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={dialog.title}
      onRequestClose={() => answer(false)}
    >
      <View style={styles.scrim}>
        <Card style={styles.dialog}>
          <ScrollView contentContainerStyle={layout.stack}>
            <Heading>{dialog.title}</Heading>
            <Txt ink="muted">{dialog.message}</Txt>
            {dialog.confirm && (
              <Button
                kind={dialog.destructive ? "danger" : "solid"}
                label={dialog.confirm}
                onPress={() => answer(true)}
              />
            )}
            <Button
              kind="outline"
              label={t(dialog.destructive ? "common.cancel" : dialog.confirm ? "common.close" : "common.ok")}
              onPress={() => answer(false)}
            />
          </ScrollView>
        </Card>
      </View>
    </Modal>
  );
}

export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<(DialogRequest & { resolve(agreed: boolean): void })[]>([]);
  const show = useCallback<ShowDialog>(
    (request) => new Promise((resolve) => setQueue((waiting) => [...waiting, { ...request, resolve }])),
    [],
  );
  const [dialog] = queue;
  const answer = (agreed: boolean): void => {
    setQueue((waiting) => waiting.slice(1));
    dialog?.resolve(agreed);
  };
  return (
    <DialogContext value={show}>
      {children}
      {dialog && <Dialog dialog={dialog} answer={answer} />}
    </DialogContext>
  );
}
