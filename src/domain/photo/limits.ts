export const MAX_PHOTO_COUNT = 500;

/** The iOS picker decodes the selected photos concurrently, at full size. */
export const MAX_PHOTOS_PER_PICK = 20;
