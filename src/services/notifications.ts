// SCAFFOLD
export interface Notifications {}
