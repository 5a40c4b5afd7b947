import { defineStrings } from './defineStrings';

export const contact = defineStrings({ en: {}, ja: {} });
