// SCAFFOLD
export interface Billing {}
