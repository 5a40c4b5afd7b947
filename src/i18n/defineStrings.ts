/** Japanese has one plural form, so it omits the `_one` keys. */
type JapaneseStrings<T> = {
  [
    Key in keyof T as Key extends `${string}_one` ? never : Key
  ]: T[Key] extends string ? string : JapaneseStrings<T[Key]>;
};

type StringTable<T> = { en: T; ja: NoInfer<JapaneseStrings<T>> };

/** Makes a key that is missing from either language a type error. */
export function defineStrings<T>(table: StringTable<T>): StringTable<T> {
  return table;
}
