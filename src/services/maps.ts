// SCAFFOLD
export interface Maps {}
