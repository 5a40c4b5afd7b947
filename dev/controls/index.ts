import { BILLING_CONTROLS } from './billing';
import { CLOUD_CONTROLS } from './cloud';
import { LOCATION_CONTROLS } from './location';
import { NOTIFICATION_CONTROLS } from './notification';
import { QR_CONTROLS } from './qr';
import { RECOGNITION_CONTROLS } from './recognition';
import { SYSTEM_CONTROLS } from './system';
import { WEB_CONTROLS } from './web';

export const CONTROL_GROUPS = [
  ...SYSTEM_CONTROLS,
  ...BILLING_CONTROLS,
  ...CLOUD_CONTROLS,
  ...LOCATION_CONTROLS,
  ...NOTIFICATION_CONTROLS,
  ...QR_CONTROLS,
  ...RECOGNITION_CONTROLS,
  ...WEB_CONTROLS,
];
