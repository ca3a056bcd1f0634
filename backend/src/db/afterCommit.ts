import type { Db } from "./database"

const waiting = new WeakMap<Db, (() => void)[]>()
const sentAhead = new WeakMap<Db, Promise<unknown>[]>()

/** Runs `callback` once `tx` has committed, or at once outside a transaction. It is lost in a crash: use a job for what must happen. */
export const afterCommit = (tx: Db, callback: () => void): void => {
  const callbacks = waiting.get(tx)
  if (callbacks) callbacks.push(callback)
  else callback()
}

/**
 * Goes on without the answer to a statement that `runStatement` has sent, so that the commit travels right behind it and a
 * contended lock never waits for this process. Statements still run in order. A failure undoes `tx` and is thrown from it.
 */
export const sendAhead = (tx: Db, sent: Promise<unknown>): void => {
  const statements = sentAhead.get(tx)
  if (!statements) throw new Error("sendAhead needs a transaction")
  sent.catch(() => undefined)
  statements.push(sent)
}

/** Makes `db.transaction` run through `transaction` and honour afterCommit and sendAhead. */
export const withCommitCallbacks = (db: Db, transaction: Db["transaction"]): Db => {
  db.transaction = async (work, config) => {
    const callbacks: (() => void)[] = []
    const statements: Promise<unknown>[] = []
    const outcome = await transaction((tx) => {
      waiting.set(tx, callbacks)
      sentAhead.set(tx, statements)
      return work(tx)
    }, config).finally(async () => {
      // The first failure is the cause of any later one.
      for (const sent of statements) await sent
    })
    for (const callback of callbacks) callback()
    return outcome
  }
  return db
}
