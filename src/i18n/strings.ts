interface Tree {
  [key: string]: string | Tree;
}

type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};

/** One subject's text. The compiler holds English to the same keys as Spanish. */
export function strings<Spanish extends Tree>(es: Spanish, en: NoInfer<Translation<Spanish>>) {
  return { es, en };
}
