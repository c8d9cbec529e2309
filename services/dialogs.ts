import { Alert } from "react-native";

export type AlertOptions = { title: string; message: string; dismissLabel: string };

export type ConfirmOptions = AlertOptions & { confirmLabel: string };

export interface Dialogs {
  showAlert(options: AlertOptions): void;
  /** Asks before a destructive action. Resolves to false when the dialog is dismissed. */
  requestConfirmation(options: ConfirmOptions): Promise<boolean>;
}

export const phoneDialogs: Dialogs = {
  showAlert({ title, message, dismissLabel }) {
    Alert.alert(title, message, [{ text: dismissLabel }]);
  },
  requestConfirmation({ title, message, dismissLabel, confirmLabel }) {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: dismissLabel, style: "cancel", onPress: () => resolve(false) },
          { text: confirmLabel, style: "destructive", onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) }
      );
    });
  },
};
