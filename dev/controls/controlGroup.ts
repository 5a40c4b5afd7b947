import type { FakeServices } from '../fakes';
import type { Preview } from '../preview';

/** A heading in the preview's panel, with one button per action. A returned string is shown. */
export type ControlGroup = {
  title: string;
  actions: Record<string, (preview: Preview) => string | void>;
};

/** Applies `change` while the app is in the background, as a user in another app would. */
export function runInBackground(
  { lifecycle }: FakeServices,
  change: () => void,
): void {
  lifecycle.setState('background');
  change();
  // A later task, so that React renders the background state too.
  setTimeout(() => lifecycle.setState('active'), 50);
}
