// SCAFFOLD
export interface CloudStore {}
