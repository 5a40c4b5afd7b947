import type { Stores } from '../src/stores';
import type { FakeServices } from './fakes';

/** The running app, as the control panel, sample data and end-to-end tests reach it. */
export type Preview = { services: FakeServices; stores: Stores };

declare global {
  interface Window {
    preview?: Preview;
  }
}
