import type { ComponentType, Ref } from 'react';
import type { LoadRequest, PageState } from '../types/web';

/** A failed page counts as a history entry: `goBack` leaves it and `reloadPage` retries it. */
export type BrowserHandle = {
  goBack: () => void;
  goForward: () => void;
  reloadPage: () => void;
  stopLoading: () => void;
};

export type BrowserSurfaceProps = {
  ref: Ref<BrowserHandle>;
  /** Loaded without a call to `shouldLoad` on Android, so the caller validates it. */
  initialUrl: string;
  /** An accepted `newWindow` request loads in the main frame. */
  shouldLoad: (request: LoadRequest) => boolean;
  onPageChange: (changes: Partial<PageState>) => void;
};

export interface Browser {
  Surface: ComponentType<BrowserSurfaceProps>;
}
