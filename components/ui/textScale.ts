import { PixelRatio } from "react-native";

export const textScale = (): number => PixelRatio.getFontScale();

/** The phone scales text itself. */
export const scaledFontSize = (size: number, _maxScale?: number): number => size;
