import { Alert } from 'react-native';

/** Asks in the system's own dialog, and resolves to whether the user went ahead. */
export default function confirm({ title, message, confirmLabel, cancelLabel }) {
  return new Promise((resolve) => {
    const buttons = [
      { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
      { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
    ];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
  });
}
