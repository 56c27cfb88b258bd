/** What a reader of a conversation's steps would take one of its pitches to be. */

export function standingTold(newestFirst, pitchId) {
  const own = newestFirst
    .flatMap((step) => [step, ...(step.replaces ?? [])])
    .filter((step) => step.pitchId === pitchId)
    .reverse();
  let told = { status: 'pending', closeReason: null };
  for (const step of own) {
    if (step.kind === 'response') told = { status: step.status, closeReason: null };
    if (step.kind === 'reopened') told = { status: 'pending', closeReason: null };
    if (step.kind === 'closed') told = { status: step.status, closeReason: step.reason };
  }
  return told;
}
