import type { View } from 'react-native';

/** A confirmation to show, or null where the system's own share sheet has shown the outcome. */
export type ShareConfirmation = string | null;

export interface SharingPort {
  shareText(text: string): Promise<ShareConfirmation>;
  shareCsv(fileName: string, csv: string): Promise<ShareConfirmation>;
  /** Shares a PNG of a mounted view. */
  shareImage(fileName: string, view: View): Promise<ShareConfirmation>;
}
