// ─── linkPreview ─────────────────────────────────────────────────────────────
// What a web link's card shows of the page.

export interface PageMetadata {
  title: string | null;
  description: string | null;
  imageUrl: string | null;
}

export interface LinkPreview extends PageMetadata {
  /** As the message's text has it. */
  url: string;
  fetchedAt: number;
}
