import type { ComponentType, Ref } from 'react';

/** `locked` means that `password` is missing or wrong. */
export type PdfFailure = 'locked' | 'damaged';

export type PdfViewHandle = { showPage(pageNumber: number): void };

/**
 * Page numbers start at 1. Mount a new view to change a value: both native views
 * reload the document when a prop changes, and iOS returns to `initialPageNumber`.
 */
export type PdfViewProps = {
  ref: Ref<PdfViewHandle>;
  uri: string;
  password: string;
  initialPageNumber: number;
  /** 1 fits the page's width. The view handles a pinch and a double tap itself. */
  initialScale: number;
  onLoad: (pageCount: number) => void;
  onPageChange: (pageNumber: number) => void;
  /** The view opens no URL itself. */
  onPressLink: (url: string) => void;
  onFailure: (failure: PdfFailure) => void;
};

export interface Pdf {
  /** Fills its parent with vertically scrolling pages. */
  PdfView: ComponentType<PdfViewProps>;
}
