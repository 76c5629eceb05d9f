import Toast from 'react-native-toast-message';

export function showSuccess(message: string): void {
  Toast.show({type: 'success', text1: message});
}

export function showFailure(message: string): void {
  Toast.show({type: 'error', text1: message, visibilityTime: 7000});
}

export function showNotice(message: string): void {
  Toast.show({type: 'info', text1: message, visibilityTime: 7000});
}
