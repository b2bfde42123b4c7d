import { AccessibilityInfo } from 'react-native';

const pendingTexts = new Set<string>();

function flushAnnouncements(): void {
  AccessibilityInfo.announceForAccessibility([...pendingTexts].join('\n'));
  pendingTexts.clear();
}

/**
 * Has the screen reader speak `text`. The texts of one render are spoken together, each once,
 * since an announcement interrupts the previous one on iOS.
 */
export function announceText(text: string): void {
  if (pendingTexts.size === 0) void Promise.resolve().then(flushAnnouncements);
  pendingTexts.add(text);
}
