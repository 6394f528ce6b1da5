import { createContext, useCallback, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { DoubleTapGuard } from "../controls/DoubleTapGuard";
import { useToast } from "../feedback/ToastProvider";

/** Renders a Dialog that calls `close` with its result, or with null when dismissed. */
export type RenderDialog<T> = (close: (result: T | null) => void) => ReactNode;
export type ShowDialog = <T>(render: RenderDialog<T>) => Promise<T | null>;

export const DialogContext = createContext<ShowDialog | null>(null);

interface OpenDialog {
  readonly id: number;
  readonly content: ReactNode;
}

/**
 * Stacks dialogs over the app. They are plain views, because iOS cannot present a second native modal,
 * or the share sheet, while one is closing.
 */
export function DialogProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const [dialogs, setDialogs] = useState<readonly OpenDialog[]>([]);
  const nextId = useRef(0);
  const showToast = useToast();

  const showDialog = useCallback<ShowDialog>(
    (render) => {
      const id = nextId.current++;
      Keyboard.dismiss();
      // A toast is drawn above dialogs and would cover the text of a bottom sheet.
      showToast(null);
      return new Promise((resolve) => {
        const content = render((result) => {
          setDialogs((current) => current.filter((dialog) => dialog.id !== id));
          resolve(result);
        });
        setDialogs((current) => [...current, { id, content }]);
      });
    },
    [showToast],
  );

  return (
    <DialogContext value={showDialog}>
      <View collapsable={false} aria-hidden={dialogs.length > 0} style={styles.app}>
        {children}
      </View>
      {dialogs.map(({ id, content }, index) => (
        <View key={id} aria-hidden={index < dialogs.length - 1} style={StyleSheet.absoluteFill}>
          {content}
          <DoubleTapGuard />
        </View>
      ))}
    </DialogContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
