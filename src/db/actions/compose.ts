/** Makes one action of others. It is saved in one transaction, and taken back by one Undo. */
import { joinPlans, NO_CHANGE } from '@/domain/plan';

import type { Action } from '../localCopy';

/** Each action sees what the ones before it wrote. */
export const inTurn =
  (actions: Action[]): Action =>
  async ({ run }) => {
    for (const action of actions) await run(action);
    return NO_CHANGE;
  };

/** For actions on different rows, which need not see each other, and so are stored in one step. */
export const onEach =
  (ids: string[], action: (id: string) => Action): Action =>
  async (context) => {
    const plans = [];
    for (const id of ids) plans.push(await action(id)(context));
    return joinPlans(plans);
  };

/** For a form that opened on `seen`: a text that another device has changed since is kept. */
export const editedFrom =
  (seen: object, action: Action): Action =>
  async (context) => {
    const plan = await action({ ...context, run: (step) => context.run(editedFrom(seen, step)) });
    const rows = plan.rows.map((change) => ('set' in change ? { ...change, seen } : change));
    return { ...plan, rows };
  };
