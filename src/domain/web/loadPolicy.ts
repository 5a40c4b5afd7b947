import type { LoadRequest } from '../../types/web';
import { hasWebScheme } from './url';

/** `confirm` opens another app once the user agrees. `refuse` tells the user, and `ignore` does not. */
type LoadPolicy = 'load' | 'confirm' | 'refuse' | 'ignore';

const BLANK_PATTERN = /^(?:about:|$)/i;
const INLINE_CONTENT_PATTERN = /^(?:blob|data):/i;

/** Schemes that run code, read the device's files or address an app's internal component. */
const UNSAFE_PATTERN =
  /^(?:javascript|file|filesystem|content|intent|android-app):/i;

export function getLoadPolicy({ url, target }: LoadRequest): LoadPolicy {
  if (hasWebScheme(url)) {
    return 'load';
  }
  if (BLANK_PATTERN.test(url)) {
    // A new window loads in the main frame, so a blank one would erase the page.
    return target === 'newWindow' ? 'ignore' : 'load';
  }
  const isInlineContent = INLINE_CONTENT_PATTERN.test(url);
  if (target === 'subframe') {
    return isInlineContent ? 'load' : 'ignore';
  }
  return isInlineContent || UNSAFE_PATTERN.test(url) ? 'refuse' : 'confirm';
}
