// SCAFFOLD
export interface WeatherSource {}
