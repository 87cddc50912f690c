type SameKeys<Texts> = { [Key in keyof Texts]: Texts[Key] extends string ? string : SameKeys<Texts[Key]> };

/** One subject's texts. The compiler rejects a key that only one language has. */
export function defineTexts<const Texts extends object>(texts: { en: Texts; de: NoInfer<SameKeys<Texts>> }) {
  return texts;
}
