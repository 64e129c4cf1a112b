import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorText } from '@/services/common/errors';

import type { LabeledAction } from './Button';

const DURATION_MS = { confirmation: 3500, attention: 7000 };

export interface ToastOptions {
  action?: LabeledAction;
}

function presentToast(type: 'success' | 'error', message: string, action?: LabeledAction): void {
  const needsAttention = type === 'error' || !!action;
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime: needsAttention ? DURATION_MS.attention : DURATION_MS.confirmation,
  });
}

export function showToast(message: string, options?: ToastOptions): void {
  presentToast('success', message, options?.action);
}

/** May be passed directly as a mutation's `onError`. */
export function showErrorToast(error: unknown): void {
  presentToast('error', getErrorText(error));
}

export function showRetryToast(error: unknown, onRetry: () => void): void {
  presentToast('error', getErrorText(error), { label: 'Retry', onPress: onRetry });
}
