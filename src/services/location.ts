// SCAFFOLD
export interface Location {}
