/** The keys of the English `Source` with any texts, so that a missing key fails the type check. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};
