import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export type ToastType = "success" | "info" | "error";

interface ToastOptions {
  type?: ToastType;
  detail?: string;
}

const VISIBILITY_MS: Record<ToastType, number> = { success: 2500, info: 4000, error: 5000 };

export function showToast(title: string, { type = "info", detail }: ToastOptions = {}): void {
  Toast.show({ type, text1: title, text2: detail, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}
