export * from './completions';
export * from './epochDay';
export * from './history';
export * from './itemText';
export * from './overview';
export * from './periods';
export * from './reminders';
export * from './statistics';
