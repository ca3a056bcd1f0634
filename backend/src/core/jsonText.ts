/** A reply that is already written as JSON. Parsing and rewriting a long one would cost more than the rest of its request. */
export class JsonText {
  constructor(readonly text: string) {}
}
