import { z } from 'zod';
import { syncedRecordSchema } from './record';

export const bookmarkSchema = syncedRecordSchema.extend({
  title: z.string(),
  url: z.string(),
  order: z.number(),
});

export type Bookmark = z.infer<typeof bookmarkSchema>;

export type BookmarkFields = Pick<Bookmark, 'title' | 'url'>;

export type PageFailure =
  'offline' | 'unreachable' | 'timeout' | 'insecure' | 'crashed';

export type PageState = {
  /** After a failure, the URL that failed. */
  url: string;
  title: string;
  /** 0..1, and 1 when nothing is loading. */
  progress: number;
  canGoBack: boolean;
  canGoForward: boolean;
  failure: PageFailure | undefined;
};

export type LoadRequest = {
  url: string;
  target: 'mainFrame' | 'subframe' | 'newWindow';
};
