// SCAFFOLD
export interface Pdf {}
