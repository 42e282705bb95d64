/** Has every English key except the `_one` plural forms, which Korean and Japanese lack. */
type Translation<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};

/** Declares one feature's text in every language. A missing translation is a type error. */
export function defineMessages<const English>(messages: {
  en: English;
  ko: NoInfer<Translation<English>>;
  ja: NoInfer<Translation<English>>;
}) {
  return messages;
}
