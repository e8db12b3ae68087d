import { AccessibilityInfo } from "react-native";

/** Says something to screen readers. */
export const announce = (message: string): void =>
  AccessibilityInfo.announceForAccessibility(message);
