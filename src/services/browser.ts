// SCAFFOLD
export interface Browser {}
