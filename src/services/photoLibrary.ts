// SCAFFOLD
export interface PhotoLibrary {}
