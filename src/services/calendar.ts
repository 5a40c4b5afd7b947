// SCAFFOLD
export interface Calendar {}
