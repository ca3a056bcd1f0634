/** A value that is already written as JSON, as by the database. Parsing and rewriting it would cost more than the rest of a request. */
export class JsonText<Value> {
  declare private readonly value: Value

  constructor(readonly text: string) {}

  /** An object whose one field lists these values. */
  static listing<Field extends string, Item>(field: Field, items: JsonText<Item>[]): JsonText<Record<Field, Item[]>> {
    return new JsonText(`{${JSON.stringify(field)}:[${items.map((item) => item.text).join()}]}`)
  }

  /** For an object: the same with more fields. Neither may be empty. */
  with<More extends object>(more: More): JsonText<Value & More> {
    return new JsonText(`${this.text.slice(0, -1)},${JSON.stringify(more).slice(1)}`)
  }
}
