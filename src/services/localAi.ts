// SCAFFOLD
export interface LocalAi {}
