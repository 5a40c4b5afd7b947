// SCAFFOLD
export interface Alarm {}
