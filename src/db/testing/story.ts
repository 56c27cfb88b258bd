/** What a reader of a conversation's steps would take one of its pitches to be. */

export function standingTold(newestFirst, pitchId) {
  const own = newestFirst
    .flatMap((step) => [step, ...(step.replaces ?? [])])
    .filter((step) => step.pitchId === pitchId);
  let told = { status: 'pending', closeReason: null };
  // A follow-up stands at its own day, but counts from when it was recorded.
  for (const step of own.reverse().sort((a, b) => Date.parse(a.at) - Date.parse(b.at))) {
    const isDated = ['postponed', 'followedUp', 'redated'].includes(step.kind) && step.to;
    if (step.kind === 'response') told = { status: step.status, closeReason: null };
    if (step.kind === 'reopened') told = { status: 'pending', closeReason: null };
    if (isDated && told.status === 'interested') told = { ...told, closeReason: null };
    if (step.kind === 'closed') {
      const status = told.status === 'pending' ? 'no_response' : told.status;
      told = { status, closeReason: step.reason };
    }
  }
  return told;
}
