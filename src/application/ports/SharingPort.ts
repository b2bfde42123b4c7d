/** `shared` where the system's own share sheet has shown the user what happened. */
export type ShareOutcome = 'shared' | 'copied' | 'downloaded';

/** The ref of a mounted view. Only the adapter knows the platform's type for it. */
export type ViewHandle = object;

export interface SharingPort {
  shareText(text: string): Promise<ShareOutcome>;
  shareCsv(fileName: string, csv: string): Promise<ShareOutcome>;
  /** Shares iCalendar text as a file. */
  shareCalendarFile(fileName: string, content: string): Promise<ShareOutcome>;
  /** Shares a PNG of `view`. */
  shareImage(fileName: string, view: ViewHandle): Promise<ShareOutcome>;
  /** Shares a PNG of a `view` that can be larger than the screen, at the screen's density. */
  shareLargeImage(fileName: string, view: ViewHandle): Promise<ShareOutcome>;
}
