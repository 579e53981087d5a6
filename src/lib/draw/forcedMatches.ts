import type { DrawGraph } from './drawGraph';

/**
 * Returns the receivers whose giver is the same in every perfect matching.
 *
 * Each giver has an edge to every giver that it could displace from `giverByReceiver`. A match can
 * change only along a cycle of those edges, so it is forced exactly if its giver is alone in its
 * strongly connected component (Tarjan's algorithm).
 */
export function findForcedReceivers(
  { participantCount, allowedReceivers }: DrawGraph,
  giverByReceiver: Int32Array,
): number[] {
  const visitNumbers = new Int32Array(participantCount);
  const completedVisitNumber = participantCount + 1;
  const stack: number[] = [];
  const forcedReceivers: number[] = [];
  let visitCount = 0;

  /** Returns the lowest visit number that `giver` reaches on the stack. */
  function visitGiver(giver: number): number {
    const stackIndex = stack.push(giver) - 1;
    let lowLink = (visitNumbers[giver] = ++visitCount);

    const receivers = allowedReceivers[giver]!;
    for (let index = 0; index < receivers.length; index++) {
      const displacedGiver = giverByReceiver[receivers[index]!]!;
      const link = visitNumbers[displacedGiver] || visitGiver(displacedGiver);
      if (link < lowLink) lowLink = link;
    }

    if (lowLink === visitNumbers[giver]) {
      const component = stack.splice(stackIndex);
      for (const member of component) visitNumbers[member] = completedVisitNumber;
      if (component.length === 1) forcedReceivers.push(giverByReceiver.indexOf(giver));
    }
    return lowLink;
  }

  for (let giver = 0; giver < participantCount; giver++) {
    if (visitNumbers[giver] === 0) visitGiver(giver);
  }
  return forcedReceivers;
}
