import type { Browser } from '../services/browser';
import { WebViewSurface } from './webView/WebViewSurface';

export function createNativeBrowser(): Browser {
  return { Surface: WebViewSurface };
}
