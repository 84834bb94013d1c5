import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function showToast(type, message) {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showSuccessToast = (message) => showToast('success', message);

export const showErrorToast = (message) => showToast('error', message);

export const hideToast = () => Toast.hide();
