// SCAFFOLD
export interface TextRecognizer {}
