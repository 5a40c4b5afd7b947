import type { PageFailure } from '../../src/types/web';
import type { Preview } from '../preview';
import type { ControlGroup } from './controlGroup';

function setFailure(
  { services }: Preview,
  failure: PageFailure | undefined,
): string {
  services.browser.setFailure(failure);
  return 'Applies from the next page load.';
}

export const WEB_CONTROLS: ControlGroup[] = [
  {
    title: 'Web pages',
    actions: {
      'Load normally': preview => setFailure(preview, undefined),
      'No connection': preview => setFailure(preview, 'offline'),
      Timeout: preview => setFailure(preview, 'timeout'),
      'Bad certificate': preview => setFailure(preview, 'insecure'),
    },
  },
];
