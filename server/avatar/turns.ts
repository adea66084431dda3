/** Large pictures are read and decoded one at a time, so that memory does not grow with the number sent together. */

let lastTurn: Promise<void> = Promise.resolve();

/** Resolves once all who asked earlier have finished. Asking again costs nothing. */
export type AwaitTurn = () => Promise<void>;

/** Work that never asks for its turn, as with the app's own small pictures, waits for nobody. */
export async function takingTurns<Result>(work: (awaitTurn: AwaitTurn) => Promise<Result>): Promise<Result> {
  let finish = (): void => {};
  const finished = new Promise<void>((resolve) => (finish = resolve));
  let turn: Promise<void> | undefined;
  try {
    return await work(() => {
      if (!turn) {
        turn = lastTurn;
        lastTurn = turn.then(() => finished);
      }
      return turn;
    });
  } finally {
    finish();
  }
}
