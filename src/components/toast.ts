import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { i18n } from '../i18n';

const TOAST_DURATIONS_MS = { success: 2500, error: 5000 };

function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: TOAST_DURATIONS_MS[type],
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  showToast('success', message);
}

export function showErrorToast(message: string): void {
  showToast('error', message);
}

export function hideToast(): void {
  Toast.hide();
}

/** Runs a write that has no form of its own. Resolves whether it succeeded. */
export async function saveOrShowError(
  saveChange: () => void | Promise<void>,
): Promise<boolean> {
  try {
    await saveChange();
    return true;
  } catch {
    showErrorToast(i18n.t('common.saveFailed'));
    return false;
  }
}
