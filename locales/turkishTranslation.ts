type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${"one" | "other"}` ? Base : Key;

/** The keys of the English text. A Turkish noun has one form after every number. */
export type TurkishTranslation<English> = English extends string | unknown[]
  ? English
  : { [Key in keyof English as WithoutPluralSuffix<Key>]: TurkishTranslation<English[Key]> };
