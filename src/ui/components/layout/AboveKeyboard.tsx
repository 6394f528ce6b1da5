import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

/** Fills the part of its parent that the keyboard leaves visible. The parent must not scroll. */
export function AboveKeyboard({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
