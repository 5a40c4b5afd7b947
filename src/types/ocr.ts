import { z } from 'zod';
import { memoSchema } from './memo';

export type ImageSource = 'camera' | 'library';

/** One image and the state of its recognition. `imagePath` is a `Files` path. */
export type Scan = { imagePath: string } & (
  | { status: 'recognizing' | 'noText' | 'failed' }
  | { status: 'recognized'; text: string }
);

export const ocrStateSchema = z.object({
  unsavedScan: z
    .object({
      imagePath: z.string(),
      text: z.string(),
      /** The memo that an earlier text of this scan was saved as. */
      savedMemo: memoSchema.optional(),
    })
    .optional(),
});

export type OcrState = z.infer<typeof ocrStateSchema>;
