/** Gives a function that starts each piece of work once the one before it has ended, however that ended. */
export const takeTurns = (): (<Outcome>(work: () => Promise<Outcome>) => Promise<Outcome>) => {
  let lastTurn: Promise<unknown> = Promise.resolve()
  return (work) => {
    const turn = lastTurn.then(work)
    lastTurn = turn.catch(() => undefined)
    return turn
  }
}
