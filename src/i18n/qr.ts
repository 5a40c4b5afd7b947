import { defineStrings } from './defineStrings';

export const qr = defineStrings({ en: {}, ja: {} });
