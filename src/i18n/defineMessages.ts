type Translation<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};

/** Declares one feature's text. A key that Telugu or Urdu lacks is a type error. */
export function defineMessages<const Messages>(messages: {
  en: Messages;
  te: NoInfer<Translation<Messages>>;
  ur: NoInfer<Translation<Messages>>;
}) {
  return messages;
}
