// SCAFFOLD
export interface PenCanvas {}
