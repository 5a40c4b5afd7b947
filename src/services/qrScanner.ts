// SCAFFOLD
export interface QrScanner {}
